import { render } from '@testing-library/react-native';
import { Pressable, Switch, Text, View } from 'react-native';
import { listTreeViolations } from './support/hostTree';

test('the host tree check finds a bare 0, a dropped aria prop and an unreachable control', () => {
  const { toJSON } = render(
    <View>
      {0}
      <Text>{0}</Text>
      <Switch aria-label="Alerts" />
      <View accessible>
        <Pressable role="button" />
      </View>
    </View>,
  );
  expect(listTreeViolations(toJSON())).toEqual([
    '"0" is outside a Text.',
    expect.stringContaining('ignores aria-label'),
    expect.stringContaining('inside an accessible ancestor'),
  ]);
});
