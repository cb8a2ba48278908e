import { findGridTarget, GRID_TOP_PADDING } from './gridGeometry';

// One point is one minute, and y equals the minute of the day.
const GEOMETRY = {
  allDayTop: -40,
  top: 0,
  bottom: 1500,
  left: 50,
  columnWidth: 50,
  columnCount: 7,
  scrollY: GRID_TOP_PADDING,
  hourHeight: 60,
};
const TASK = { mode: 'move', startMin: 600, durationMin: 60, canBeAllDay: true };

function findTarget(dragChanges, pointer, originY = 630) {
  const touch = {
    origin: { x: 75, y: originY },
    originMinute: originY,
    pointer: { x: 75, ...pointer },
  };
  return findGridTarget({ ...TASK, ...dragChanges }, touch, GEOMETRY);
}

describe('findGridTarget', () => {
  it.each([
    ['snaps a move and keeps the duration', {}, 698, [675, 735]],
    ['keeps an unsnapped time during a small move', { startMin: 610 }, 633, [610, 670]],
    ['clamps a move to the start of the day', {}, 5, [0, 60]],
    ['clamps a move to the last slot of the day', {}, 1500, [1425, 1485]],
    ['starts an item from outside the grid at the pointer', { startMin: null }, 842, [840, 900]],
    ['keeps a reminder in the grid', { canBeAllDay: false, durationMin: 0 }, -20, [0, 0]],
    ['snaps the end of a resize', { mode: 'resize' }, 672, [600, 705]],
    ['clamps a resize to 15 minutes', { mode: 'resize' }, 100, [600, 615]],
    ['clamps a resize to midnight', { mode: 'resize' }, 1500, [600, 1440]],
  ])('%s', (_title, dragChanges, y, [startMin, endMin]) => {
    expect(findTarget(dragChanges, { y }).span).toEqual({ startMin, endMin });
  });

  it('moves an item by its part after midnight', () => {
    const target = findTarget({ startMin: -60, durationMin: 120 }, { y: 60 }, 30);

    expect(target.span).toEqual({ startMin: -30, endMin: 90 });
  });

  it('targets the all-day cell of the column under the pointer', () => {
    expect(findTarget({}, { x: 260, y: -20 })).toEqual({ columnIndex: 4, span: null });
  });

  it('has no target above the all-day row', () => {
    expect(findTarget({}, { y: -60 })).toBeNull();
  });
});
