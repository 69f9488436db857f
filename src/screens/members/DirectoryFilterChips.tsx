import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';

import { formatCohort } from './format-cohort';

/** An inactive filter is absent, so that equal filters share one cached list. */
export type DirectoryFilter = { hosting?: true; cohort?: string };

type DirectoryFilterChipsProps = {
  cohorts: string[];
  value: DirectoryFilter;
  onChange: (filter: DirectoryFilter) => void;
};

export function DirectoryFilterChips({ cohorts, value, onChange }: DirectoryFilterChipsProps) {
  return (
    <ChipRow bleed>
      <Chip
        role="checkbox"
        label="All"
        selected={!value.hosting && !value.cohort}
        onPress={() => onChange({})}
      />
      <Chip
        role="checkbox"
        icon="home-outline"
        label="Hosting"
        selected={value.hosting}
        onPress={() => onChange({ ...value, hosting: value.hosting ? undefined : true })}
      />
      {cohorts.map((cohort) => (
        <Chip
          key={cohort}
          role="checkbox"
          label={formatCohort(cohort)}
          selected={cohort === value.cohort}
          onPress={() => onChange({ ...value, cohort: cohort === value.cohort ? undefined : cohort })}
        />
      ))}
    </ChipRow>
  );
}
