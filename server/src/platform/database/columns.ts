import { Check, Column, ForeignKey, type ObjectType } from 'typeorm';
import { toSnakeCase } from './naming-strategy.ts';

interface Nullability {
  nullable?: boolean;
}

/** Millisecond precision matches `Date`, so values survive a round trip through a cursor. */
export function InstantColumn(options: Nullability = {}): PropertyDecorator {
  return Column({ type: 'timestamptz', precision: 3, ...options });
}

/** A text column restricted to `values` by a check constraint. */
export function EnumColumn(
  values: readonly string[],
  options: Nullability = {},
): PropertyDecorator {
  return (target, propertyKey) => {
    Column('text', options)(target, propertyKey);
    Check(`"${toSnakeCase(String(propertyKey))}" IN ${toSqlList(values)}`)(target, propertyKey);
  };
}

/** A foreign key without a relation property: reads join explicitly and select what they need. */
export function ReferenceColumn(
  getEntity: () => ObjectType<unknown>,
  { nullable, onDelete }: Nullability & { onDelete?: 'CASCADE' | 'SET NULL' } = {},
): PropertyDecorator {
  return (target, propertyKey) => {
    Column('uuid', { nullable })(target, propertyKey);
    ForeignKey(getEntity, { onDelete })(target, propertyKey);
  };
}

/** Inlines constants as `('a', 'b')` so that the planner can match partial indexes. Never pass input. */
export function toSqlList(constants: readonly string[]): string {
  return `(${constants.map((constant) => `'${constant}'`).join(', ')})`;
}
