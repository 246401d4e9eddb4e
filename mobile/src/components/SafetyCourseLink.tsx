import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useSession } from '../api/session-context';
import { Button } from './ui/Button';

export function SafetyCourseLink(): ReactElement | null {
  const { safetyCourseUrl } = useSession().platform;
  if (!safetyCourseUrl) return null;
  return (
    <Button
      variant="tinted"
      icon="school-outline"
      label="Open the safety course"
      onPress={() => openBrowserAsync(safetyCourseUrl)}
    />
  );
}
