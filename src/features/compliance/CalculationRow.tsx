import type {ComponentProps, ReactElement} from 'react';

import {Caption} from '../../components/AppText';
import {DetailRow} from '../../components/DetailRow';
import {Stack} from '../../components/Layout';

type CalculationRowProps = ComponentProps<typeof DetailRow> & {formula: string};

/** A result above the numbers that produced it. */
export function CalculationRow({formula, ...rowProps}: CalculationRowProps): ReactElement {
  return (
    <Stack>
      <DetailRow {...rowProps} />
      <Caption>{formula}</Caption>
    </Stack>
  );
}
