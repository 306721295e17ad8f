import { render, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { Text } from 'react-native';
import palette from '../../src/theme/palette.json';

it.each(['light', 'dark'] as const)('resolves a colour token natively in the %s theme', theme => {
  colorScheme.set(theme);

  render(<Text className="text-primary">Birch Park</Text>);

  expect(screen.getByText('Birch Park')).toHaveStyle({
    color: palette[theme].primary.toLowerCase(),
  });
});

it('selects a font weight by family name alone', () => {
  render(<Text className="font-bold">Birch Park</Text>);

  expect(screen.getByText('Birch Park').props.style).toEqual({ fontFamily: 'Figtree-Bold' });
});
