export interface TermPeriod {
  name: string;
  startDate: string;
  endDate: string;
}

/** The two terms of the school year (September to August) that contains `date`. They leave no gap. */
export function createDefaultTerms(date: string): TermPeriod[] {
  const year = Number(date.slice(0, 4));
  const startYear = date >= `${year}-09-01` ? year : year - 1;
  const endYear = startYear + 1;
  return [
    {
      name: `${startYear}–${endYear} 1. dönem`,
      startDate: `${startYear}-09-01`,
      endDate: `${endYear}-01-31`,
    },
    { name: `${startYear}–${endYear} 2. dönem`, startDate: `${endYear}-02-01`, endDate: `${endYear}-08-31` },
  ];
}
