import { GEOFENCE_METERS, parseCoordinates, type Position } from '@wirehand/core';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { CounterField } from '../../components/form/CounterField';
import { FieldFrame } from '../../components/form/FieldFrame';
import { TextDialog } from '../../components/form/form-dialogs';
import { SiteMap } from '../../components/map/SiteMap';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DialogButton } from '../../components/ui/DialogButton';
import { Grid } from '../../components/ui/layout';
import { readOwnPosition } from '../../services/location';
import { AddressField } from './AddressField';
import type { JobFormState } from './use-job-form';

const coordinatesField = z
  .string()
  .refine((text) => parseCoordinates(text) !== null, 'Enter coordinates like 37.7732, -122.4137.');

export function LocationCard({ form }: { form: JobFormState }): ReactElement {
  const { control } = form;
  const {
    field: { value: lat },
    fieldState,
  } = useController({ control, name: 'lat' });
  const [lng, geofenceM] = useWatch({ control, name: ['lng', 'geofenceM'] });
  const [areaCenter, setAreaCenter] = useState<Position | null>(null);
  const pin = lat !== null && lng !== null ? { lat, lng } : null;

  function setPin(position: Position | null): void {
    form.setValue('lng', position?.lng ?? null);
    form.setValue('lat', position?.lat ?? null, {
      shouldDirty: true,
      shouldValidate: position !== null,
    });
  }

  /** A pin left from another address would put the fence in the wrong place. */
  function clearPin(): void {
    if (pin) setAreaCenter(pin);
    setPin(null);
  }

  return (
    <Card>
      <AddressField
        form={form}
        onEdit={clearPin}
        onSelect={(match) => (match.precision === 'address' ? setPin(match) : setAreaCenter(match))}
      />
      <FieldFrame
        label="Site pin"
        error={fieldState.error?.message}
        hint={
          (pin ?? areaCenter)
            ? `Tap the map to ${pin ? 'move' : 'place'} the pin.`
            : 'Pick a suggested address, or set the pin yourself.'
        }
      >
        <SiteMap
          fences={pin ? [{ ...pin, geofenceM, id: 'site', title: 'Job site' }] : []}
          areaCenter={areaCenter}
          onPress={setPin}
        />
        <Grid minWidth={120} gap={8}>
          <Button
            variant="tinted"
            icon="locate"
            label="I'm on site"
            onPress={() => readOwnPosition().then(setPin)}
          />
          <DialogButton label="Coordinates" requiresConnection={false}>
            {(controls) => (
              <TextDialog
                {...controls}
                title="Paste coordinates"
                label="Latitude, longitude"
                submitLabel="Place pin"
                field={coordinatesField}
                inputProps={{ placeholder: '37.7732, -122.4137', autoCorrect: false }}
                onSubmit={(text) => setPin(parseCoordinates(text))}
              />
            )}
          </DialogButton>
        </Grid>
      </FieldFrame>
      <CounterField
        control={control}
        name="geofenceM"
        label="Fence"
        hint="Punches farther than this from the pin are flagged."
        min={GEOFENCE_METERS.min}
        max={GEOFENCE_METERS.max}
        step={50}
        unit=" m"
      />
    </Card>
  );
}
