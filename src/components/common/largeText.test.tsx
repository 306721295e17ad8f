import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { ModuleTabLabel } from '../modules/ModuleTabLabel';
import { Chip } from './Chip';
import { ListRow } from './ListRow';

function setWindow({ width = 390, fontScale }) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });
}

describe('large text', () => {
  it.each([
    { fontScale: 1, expectedLineCount: 2 },
    { fontScale: 2, expectedLineCount: 6 },
  ])(
    'limits a row title to $expectedLineCount lines at font scale $fontScale',
    ({ fontScale, expectedLineCount }) => {
      setWindow({ fontScale });

      render(<ListRow title="Pool water test" />);

      expect(screen.getByText('Pool water test')).toHaveProp('numberOfLines', expectedLineCount);
    },
  );

  it('scales the maximum width of a chip label', () => {
    setWindow({ fontScale: 2 });

    render(<Chip label="Total dissolved solids" isSelected={false} onPress={jest.fn()} />);

    expect(screen.getByText('Total dissolved solids')).toHaveStyle({ maxWidth: 512 });
  });

  it.each([
    { width: 320, expectedScale: 1 },
    { width: 420, expectedScale: 1.2 },
    { width: 820, expectedScale: 1.4 },
  ])(
    'scales a module tab label up to $expectedScale at width $width',
    ({ width, expectedScale }) => {
      setWindow({ width, fontScale: 2 });

      render(<ModuleTabLabel label="Documents" isFocused />);

      expect(screen.getByText('Documents')).toHaveProp('maxFontSizeMultiplier', expectedScale);
    },
  );
});
