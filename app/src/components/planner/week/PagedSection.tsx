import type { ReactElement } from 'react';
import { Section } from '../../layout/Section';
import { RowGroup } from '../../rows/RowGroup';
import { AnimatedPlanItem } from './AnimatedPlanItem';
import { PagedList } from './PagedList';

interface PagedSectionProps<Item> {
  label: string;
  items: Item[];
  renderRow: (item: Item) => ReactElement;
}

/** Renders nothing when `items` is empty. */
export function PagedSection<Item>({ label, items, renderRow }: PagedSectionProps<Item>): ReactElement | null {
  if (items.length === 0) {
    return null;
  }
  return (
    <AnimatedPlanItem>
      <Section label={label} trailingLabel={String(items.length)}>
        <PagedList
          label={label}
          items={items}
          renderItems={(visibleItems) => <RowGroup>{visibleItems.map(renderRow)}</RowGroup>}
        />
      </Section>
    </AnimatedPlanItem>
  );
}
