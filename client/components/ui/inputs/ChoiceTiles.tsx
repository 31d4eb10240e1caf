import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Grid, useColumns, type Columns } from '../Grid';
import { IconTile } from '../Icon';
import { Stack } from '../Stack';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';
import { CheckMark } from './Checkbox';
import { Labelled, type LabelProps } from './Labelled';
import type { Option, OptionValue } from './Option';

export interface ChoiceTilesProps<Value extends OptionValue> extends LabelProps {
  options: readonly Option<Value>[];
  /** In one column a tile is a row. In more, its icon stands over its words. */
  columns?: Columns;
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
}

export function ChoiceTiles<Value extends OptionValue>({
  options,
  columns = 1,
  value,
  onChange,
  ...frame
}: ChoiceTilesProps<Value>): ReactNode {
  const styles = useStyles();
  const asRows = useColumns(columns) === 1;
  const align = asRows ? 'left' : 'center';
  return (
    <Labelled {...frame}>
      <View role="radiogroup" aria-label={frame.label}>
        <Grid columns={columns} gap={asRows ? space.sm : space.md}>
          {options.map((option) => {
            const chosen = option.value === value;
            return (
              <Tap
                key={option.value}
                role="radio"
                label={option.label}
                accessibilityHint={option.hint}
                aria-checked={chosen}
                disabled={option.disabled}
                onPress={() => onChange(option.value)}
                style={[styles.tile, asRows && styles.row, chosen && styles.chosen]}
              >
                {option.icon && <IconTile name={option.icon} tone={chosen ? 'blue' : 'neutral'} />}
                <Stack gap={2} grow={asRows}>
                  <Text variant="title" align={align}>
                    {option.label}
                  </Text>
                  {option.hint ? (
                    <Text tone="muted" align={align}>
                      {option.hint}
                    </Text>
                  ) : null}
                </Stack>
                {asRows && <CheckMark checked={chosen} round />}
              </Tap>
            );
          })}
        </Grid>
      </View>
    </Labelled>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.md,
    padding: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row' },
  chosen: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
}));
