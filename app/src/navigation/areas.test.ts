import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { areas } from './areas';
import { gatherContributions } from './contributions';
import { linkingFor } from './linking';

const { config } = linkingFor(areas);
const screens = areas.flatMap((area) => Object.entries(area.screens ?? {}));

function screenAt(path) {
  const state = getStateFromPath(path, config);
  return state && findFocusedRoute(state).name;
}

test('no two areas declare the same screen or tab', () => {
  const names = areas.flatMap((area) => Object.keys({ ...area.screens, ...area.tabs }));
  expect(names).toEqual([...new Set(names)]);
});

test('every screen is the one that its own address opens', () => {
  const opened = screens.map(([, { path }]) => screenAt(path.replace(/:\w+\??/g, 'x1')));
  expect(opened).toEqual(screens.map(([name]) => name));
});

test('every menu entry and staff tool leads to a screen', () => {
  const { menu, staffTools } = gatherContributions(areas);
  expect([...menu, ...staffTools].filter(({ path }) => !screenAt(path))).toEqual([]);
});
