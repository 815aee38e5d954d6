import type { FieldText } from '@/components/Labelled';
import type { Row, RowChange, RowIn } from '../edits';
import type { Field } from '../rows';

/** What a row's editor hands to the fields of one section. */
export type FieldsProps<S extends Row['section']> = {
  row: RowIn<S>;
  /** Whether its words need more than one line. */
  long: boolean;
  /** A field's label, its problem or doubt, and whether the editor opened for it. */
  about(field: Field): FieldText & { autoFocus: boolean };
  change(change: RowChange): void;
};
