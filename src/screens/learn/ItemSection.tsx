import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import type { ContentItem } from '../../domain/learnItems';
import { ItemRow } from './ItemRow';

interface ItemSectionProps {
  title: string;
  items: ContentItem[];
  replacesScreen?: boolean;
}

export function ItemSection({
  title,
  items,
  replacesScreen,
}: ItemSectionProps) {
  return items.length === 0 ? null : (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {items.map(item => (
          <ItemRow key={item.id} item={item} replacesScreen={replacesScreen} />
        ))}
      </RowGroup>
    </>
  );
}
