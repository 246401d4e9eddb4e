import type { ReactElement } from 'react';
import { useSubmitShop } from '../../api/shop';
import { Button } from '../../components/ui/Button';
import { Footer } from '../../components/ui/Footer';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useOpenTab } from '../../navigation/use-app-navigation';
import { PaymentMethodCard } from '../settings/PaymentMethodScreen';
import type { StepProps } from './step-props';

export function PaymentStep({ shop }: StepProps): ReactElement {
  const submitShop = useSubmitShop();
  const openTab = useOpenTab();
  return (
    <>
      <ScrollBody>
        <PaymentMethodCard />
      </ScrollBody>
      <Footer offlineAction="submit">
        <Button
          label="Submit for review"
          isDisabled={!shop.hasPaymentMethod}
          requiresConnection
          onPress={() => submitShop({}).then(() => openTab('Home'))}
        />
      </Footer>
    </>
  );
}
