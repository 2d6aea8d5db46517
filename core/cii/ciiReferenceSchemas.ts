import {z} from 'zod';

import {createRuleIssue} from '../common/fieldSchemas.ts';
import {shipTypeSchema} from '../vessel/vesselSchemas.ts';

export const CAPACITY_BASES = ['dwt', 'gt'] as const;

export const capacityBasisSchema = z.enum(CAPACITY_BASES).meta({id: 'CapacityBasis'});

export const reductionPercentSchema = z.number().min(0).max(99);

const ratingBoundariesSchema = z
  .array(z.number().min(0.01).max(10))
  .length(4)
  .superRefine((boundaries, context) => {
    boundaries.forEach((boundary, index) => {
      const previousBoundary = boundaries[index - 1];
      if (previousBoundary !== undefined && boundary <= previousBoundary) {
        context.addIssue(
          createRuleIssue(
            'boundaries_not_ascending',
            `d${index + 1} must be greater than ${previousBoundary}, received ${boundary}`,
            [index],
          ),
        );
      }
    });
  });

/** A reference line, which applies from `minCapacity` up to the ship type's next row. */
export const ciiReferenceRowSchema = z
  .object({
    shipType: shipTypeSchema,
    capacityBasis: capacityBasisSchema,
    minCapacity: z.number().min(0).max(1_000_000),
    referenceCapacity: z.number().min(1).max(1_000_000).nullish(),
    coefficientA: z.number().min(1e-6).max(1e18),
    exponentC: z.number().min(0).max(5),
    ratingBoundaries: ratingBoundariesSchema,
    reductionPercentByYear: z.record(z.string().regex(/^(20\d\d|2100)$/), reductionPercentSchema),
  })
  .meta({id: 'CiiReferenceRow'});

export const ciiReferenceInputSchema = z.object({
  rows: z
    .array(ciiReferenceRowSchema)
    .max(200, {abort: true})
    .superRefine((rows, context) => {
      rows.forEach(({shipType, capacityBasis, minCapacity}, index) => {
        const earlierRows = rows.slice(0, index).filter(row => row.shipType === shipType);
        if (earlierRows.some(row => row.capacityBasis !== capacityBasis)) {
          context.addIssue(
            createRuleIssue(
              'mixed_capacity_basis',
              `rows of shipType ${shipType} must share one capacityBasis`,
              [index, 'capacityBasis'],
            ),
          );
        }
        if (earlierRows.some(row => row.minCapacity === minCapacity)) {
          context.addIssue(
            createRuleIssue(
              'duplicate_entry',
              `shipType ${shipType} has two rows with minCapacity ${minCapacity}`,
              [index, 'minCapacity'],
            ),
          );
        }
      });
    }),
});

export type CapacityBasis = (typeof CAPACITY_BASES)[number];
export type CiiReferenceRow = z.infer<typeof ciiReferenceRowSchema>;

export interface CiiReferenceTable {
  version: number;
  rows: readonly CiiReferenceRow[];
}
