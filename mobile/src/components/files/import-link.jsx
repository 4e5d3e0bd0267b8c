import { router } from 'expo-router';
import { ListRow } from '@/components/ui';

export function ImportLink({ survey: { id } }) {
  return (
    <ListRow
      icon="file-upload-outline"
      title="Import"
      subtitle="Bring in earlier answers from a CSV file"
      onPress={() => router.push({ pathname: '/settings/import', params: { surveyId: id } })}
    />
  );
}
