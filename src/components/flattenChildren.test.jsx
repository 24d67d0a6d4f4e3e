import { View } from 'react-native';

import { flattenChildren } from './flattenChildren.js';

const { children } = (
  <View>
    <View id="first" />
    {false}
    <>
      <View id="second" />
      <>
        <View id="third" />
      </>
    </>
  </View>
).props;

test('unwraps nested fragments and drops empty children', () => {
  const ids = flattenChildren(children).map((child) => child.props.id);

  expect(ids).toEqual(['first', 'second', 'third']);
});

test('gives each child a unique key', () => {
  const keys = new Set(flattenChildren(children).map((child) => child.key));

  expect(keys.size).toBe(3);
});
