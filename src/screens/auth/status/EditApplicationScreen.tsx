import { Header } from '@/components/Header';
import type { ScreenProps } from '@/navigation/stack';

import { ApplicationForm } from './ApplicationForm';

export function EditApplicationScreen({ navigation }: ScreenProps<'EditApplication'>) {
  return (
    <ApplicationForm
      header={<Header back="close" title="Edit application" />}
      onSubmitted={navigation.goBack}
    />
  );
}
