import { CATEGORY_GROUPS, categoryLabel } from '@squash/core/categories/categories';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from './form';
import { SheetField } from './SheetField';

const OPTIONS = CATEGORY_GROUPS.flatMap(({ title, categories }) =>
  categories.map((value) => ({ value, label: categoryLabel(value), group: title })),
);

/** Holds a list of category codes. */
export function CategoriesField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  return <SheetField {...props} multiple options={OPTIONS} placeholder="Choose categories" />;
}
