/** A roster names a cohort freely. A bare number or year needs the noun: "Cohort 2019", but "Spring class". */
export function formatCohort(cohort: string) {
  return /\p{L}/u.test(cohort) ? cohort : `Cohort ${cohort}`;
}
