import type { ReactNode } from 'react';
import { corner, size, themedStyles, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = TouchableProps & {
  icon: IconName;
  label: string;
  tone?: Tone;
  filled?: boolean;
};

export function IconButton({
  icon,
  label,
  tone = 'text',
  filled,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...rest} style={[styles.button, filled && styles.filled, style]}>
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
  },
  filled: { backgroundColor: colors.fill },
}));
