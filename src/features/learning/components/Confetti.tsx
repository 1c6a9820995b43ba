import { Portal } from '@gorhom/portal';
import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';

const DURATION_MS = 3200;
const PARTICLES_PER_COLOR = 10;
/** Particles are drawn over the sheet's backdrop, which is dark in both themes. */
const PARTICLE_COLORS = [
  DARK_COLORS.progress,
  DARK_COLORS.fashion,
  DARK_COLORS.interior,
  DARK_COLORS.warning,
  LIGHT_COLORS.fashion,
];

/** `spreadX`, `peakY` and `fallY` are fractions of the window's size. */
interface Particle {
  color: string;
  spreadX: number;
  peakY: number;
  fallY: number;
  rotationDegrees: number;
}

function createParticles(): Particle[] {
  return PARTICLE_COLORS.flatMap((color) =>
    Array.from({ length: PARTICLES_PER_COLOR }, () => ({
      color,
      spreadX: Math.random() - 0.5,
      peakY: 0.1 + Math.random() * 0.45,
      fallY: 0.25 + Math.random() * 0.3,
      rotationDegrees: (Math.random() - 0.5) * 1800,
    })),
  );
}

interface ParticleViewProps {
  particle: Particle;
  progress: SharedValue<number>;
}

function ParticleView({ particle, progress }: ParticleViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { color, spreadX, peakY, fallY, rotationDegrees } = particle;
  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const burst = 1 - (1 - time) ** 10;
    return {
      opacity: interpolate(time, [0, 0.03, 0.75, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: width * (0.5 + spreadX * burst) },
        { translateY: height * (0.6 - peakY * burst + fallY * time ** 2) },
        { rotate: `${rotationDegrees * time}deg` },
      ],
    };
  });

  return (
    <Animated.View
      style={[
        { position: 'absolute', width: 7, height: 11, borderRadius: 2, backgroundColor: color },
        motionStyle,
      ]}
    />
  );
}

/** One burst on mount, above any sheet that is already open. */
export function Confetti(): ReactElement | null {
  const [particles] = useState(createParticles);
  const progress = useSharedValue(0);

  useEffect(() => {
    // With Reduce Motion, `withTiming` jumps to 1, where the particles are transparent.
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  return (
    <Portal>
      <View
        aria-hidden
        className="absolute inset-0 overflow-hidden"
        style={{ pointerEvents: 'none' }}
      >
        {particles.map((particle, index) => (
          <ParticleView key={index} particle={particle} progress={progress} />
        ))}
      </View>
    </Portal>
  );
}
