import { ArchivableList } from '@/components/admin/archivable-list';
import { KIND_LOOKS } from '@/data/constants/kinds';
import { useSurveys } from '@/hooks/use-surveys';
import { describeSurvey } from '@/utils/survey-words';

export default function SurveysScreen() {
  return (
    <ArchivableList
      title="Surveys"
      path="/settings/surveys"
      useList={useSurveys}
      rowOf={(survey) => ({ icon: KIND_LOOKS[survey.kind].icon, subtitle: describeSurvey(survey) })}
      addLabel="Create survey"
      invitation={{
        icon: 'clipboard-text-outline',
        title: 'No surveys yet',
        message: 'Each survey comes with a form to share as a link, a QR poster or a kiosk.',
      }}
    />
  );
}
