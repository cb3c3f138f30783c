import { useTranslation } from 'react-i18next';
import type { ResultDetail } from '@netrota/core/api/results';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../utils/joinDetails';

const PUBLISHER_RANK_KEYS = ['generalRank', 'institutionRank', 'districtRank', 'provinceRank'] as const;

/** The scores and ranks that the result has, as labelled values. */
export function useResultFigures({
  scores,
  classRank,
  classSize,
}: ResultDetail): { label: string; value: string }[] {
  const { t } = useTranslation('results');
  const { formatNumber } = useFormatter();
  const hasSeveralScores = scores.length > 1;

  const listPublisherFigures = (
    key: 'score' | (typeof PUBLISHER_RANK_KEYS)[number],
  ): { label: string; value: string }[] =>
    scores.flatMap(({ scoreType, [key]: value }) => {
      const label = joinDetails(hasSeveralScores && t(`scoreTypes.${scoreType}`), t(`detail.${key}`));
      return value === null ? [] : [{ label, value: formatNumber(value) }];
    });

  const classFigures =
    classRank === null ? [] : [{ label: t('detail.classRank'), value: `${classRank} / ${classSize}` }];
  return [
    ...listPublisherFigures('score'),
    ...classFigures,
    ...PUBLISHER_RANK_KEYS.flatMap(listPublisherFigures),
  ];
}
