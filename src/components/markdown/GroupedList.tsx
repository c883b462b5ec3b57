import { Fragment, memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

const GROUP_SIZE = 8;

interface GroupedListProps<Item> {
  items: Item[];
  /** Must keep its identity between renders. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** Wraps each group. Pass Fragment inside a Text. */
  Wrapper?: typeof View | typeof Fragment;
}

interface GroupProps<Item> extends Required<GroupedListProps<Item>> {
  startIndex: number;
  /** Items in each child group. */
  childSize: number;
}

function Group<Item>({
  items,
  startIndex,
  childSize,
  ...shared
}: GroupProps<Item>): ReactElement {
  const children: ReactElement[] = [];
  for (let index = 0; index < items.length; index += childSize) {
    children.push(
      childSize === 1 ? (
        <Fragment key={index}>
          {shared.renderItem(items[index]!, startIndex + index)}
        </Fragment>
      ) : (
        <MemoizedGroup
          key={index}
          {...shared}
          items={items.slice(index, index + childSize)}
          startIndex={startIndex + index}
          childSize={childSize / GROUP_SIZE}
        />
      ),
    );
  }
  return <shared.Wrapper>{children}</shared.Wrapper>;
}

const MemoizedGroup = memo(
  Group,
  (previous, next) =>
    previous.renderItem === next.renderItem &&
    previous.items.length === next.items.length &&
    previous.items.every((item, index) => item === next.items[index]),
) as typeof Group;

/**
 * Renders a list as a tree of memoized groups. When its last item changes,
 * React and the layout engine visit one branch and not every sibling.
 */
export function GroupedList<Item>({
  Wrapper = View,
  ...listProps
}: GroupedListProps<Item>): ReactElement {
  return (
    <Group
      {...listProps}
      Wrapper={Wrapper}
      startIndex={0}
      childSize={GROUP_SIZE ** 2}
    />
  );
}
