import { fireEvent, screen } from '@testing-library/react-native';
import { openTestSession } from '@dev/testing/open-test-session';
import { renderComponent } from '@dev/testing/render-component';
import { SortableList } from './SortableList';

function createList(ids, onReorder) {
  const items = ids.map((id) => ({ id, title: id }));
  return (
    <SortableList
      items={items}
      renderItem={(_item, dragHandle) => dragHandle}
      onReorder={onReorder}
    />
  );
}

it('mounts every row of a list that is longer than one batch', async () => {
  const ids = Array.from({ length: 30 }, (_, index) => `Week ${index + 1}`);

  await renderComponent(createList(ids), await openTestSession());

  expect(await screen.findByLabelText('Reorder Week 30')).toBeOnTheScreen();
});

it('moves an unchanged row within the latest order', async () => {
  const onReorder = jest.fn();
  await renderComponent(
    createList(['Grain', 'Bodice', 'Sleeve'], onReorder),
    await openTestSession(),
  );
  await screen.rerenderAsync(createList(['Grain', 'Sleeve', 'Bodice'], onReorder));

  fireEvent(screen.getByLabelText('Reorder Grain'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  expect(onReorder).toHaveBeenCalledWith(['Sleeve', 'Grain', 'Bodice']);
});
