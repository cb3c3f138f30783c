import type { ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, type SpacingName } from '../theme/metrics';

interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
  isWrapping?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  isWrapping,
  style,
  ...viewProps
}: LayoutProps): ReactNode {
  const layoutStyle: ViewStyle = {
    gap: gap && SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
    flexWrap: isWrapping ? 'wrap' : undefined,
  };
  return <View style={[layoutStyle, style]} {...viewProps} />;
}

const ROW_STYLE: ViewStyle = { flexDirection: 'row' };

export function Row({ align = 'center', style, ...layoutProps }: LayoutProps): ReactNode {
  return <Column align={align} style={[ROW_STYLE, style]} {...layoutProps} />;
}
