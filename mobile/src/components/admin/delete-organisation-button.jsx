import { router } from 'expo-router';
import { Button } from '@/components/ui';

export function DeleteOrganisationButton(props) {
  return (
    <Button
      variant="danger"
      icon="trash-can-outline"
      label="Delete organisation"
      onPress={() => router.push('/settings/delete-organisation')}
      {...props}
    />
  );
}
