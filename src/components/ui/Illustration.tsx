import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { Colors } from '@/constants/theme';

import { useColors } from './theme';

export type IllustrationName = 'sunrise' | 'moon' | 'chart' | 'folder' | 'repeat' | 'cloud';

const SUN_COLOR = '#F7B13D';

function drawSubject(name: IllustrationName, colors: Colors): ReactNode {
  switch (name) {
    case 'sunrise':
      return <Circle cx={80} cy={48} r={24} fill={SUN_COLOR} />;
    case 'moon':
      return <Path d="M84 18a22 22 0 1 0 18 30 19 19 0 0 1-18-30z" fill={colors.accent} />;
    case 'chart':
      return [22, 36, 50].map((height, index) => (
        <Rect
          key={height}
          x={56 + index * 17}
          y={66 - height}
          width={13}
          height={height + 8}
          rx={6}
          fill={colors.accent}
        />
      ));
    case 'folder':
      return <Path d="M62 22h12l6 6h18a6 6 0 0 1 6 6v32H56V28a6 6 0 0 1 6-6z" fill={colors.accent} />;
    case 'repeat':
      return (
        <Path
          d="M97 36a17 17 0 1 1-6-13m1-8v9h-9"
          fill="none"
          stroke={colors.accent}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      );
    case 'cloud':
      return (
        <Path d="M65 51a11 11 0 0 1-1-22 16 16 0 0 1 30-2 12 12 0 0 1 1 24z" fill={colors.neutralFill} />
      );
  }
}

export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={160} height={84} viewBox="0 0 160 84">
        <Circle cx={80} cy={40} r={39} fill={name === 'sunrise' ? `${SUN_COLOR}33` : colors.surfaceVariant} />
        {drawSubject(name, colors)}
        <Path d="M8 84q28-36 66-16 44-26 78 16z" fill={colors.accentContainer} />
        <Path d="M44 84q36-26 72 0z" fill={colors.accentMuted} />
      </Svg>
    </View>
  );
}
