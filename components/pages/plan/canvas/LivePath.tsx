import type { ReactElement } from 'react';
import Animated, { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';
import { useColors } from '@/components/theme/useColors';
import type { ColorName } from '@/constants/theme';
import type { LayerPath } from '@/domain/plan/drawing/layers';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LivePathProps<Name extends string> extends Pick<
  PathProps,
  'opacity' | 'strokeDasharray' | 'strokeLinecap'
> {
  paths: DerivedValue<Record<Name, LayerPath>>;
  name: NoInfer<Name>;
  fill?: ColorName;
  stroke?: ColorName;
}

/** Draws the entry `name` of `paths`, and follows it on the UI thread. */
export function LivePath<Name extends string>({
  paths,
  name,
  fill,
  stroke,
  ...pathProps
}: LivePathProps<Name>): ReactElement {
  const colors = useColors();
  const animatedProps = useAnimatedProps(() => {
    const { pathData, strokeWidth } = paths.get()[name];
    return { d: pathData, strokeWidth };
  });

  return (
    <AnimatedPath
      {...pathProps}
      testID={`plan-layer-${name}`}
      animatedProps={animatedProps}
      fill={fill ? colors[fill] : 'none'}
      stroke={stroke && colors[stroke]}
    />
  );
}
