export { Avatar } from './Avatar';
export { Badge, CountBadge, Dot } from './Badge';
export { Banner } from './Banner';
export { Button, DecisionPair, type ButtonAction } from './Button';
export { Card } from './Card';
export { Divider } from './Divider';
export { EmptyState, Loading } from './EmptyState';
export { Grid } from './Grid';
export { Icon, IconTile, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { InfoLine, KeyValue } from './InfoLine';
export { joinParts } from './joinParts';
export { Mark } from './Mark';
export { Menu, MenuRow } from './Menu';
export { ProgressBar, StepBar } from './ProgressBar';
export { QrCode } from './QrCode';
export { Section } from './Section';
export { ShareLink, useCopy } from './ShareLink';
export { Row, Stack } from './Stack';
export { StatStrip, type Stat } from './StatStrip';
export { Tap } from './Tap';
export { Text } from './Text';

export {
  FormChips,
  FormDateRange,
  FormMultiChips,
  FormMultiSelect,
  FormSelect,
  FormStepper,
  FormSwitch,
  FormTiles,
} from './forms/ChoiceFields';
export {
  FormDate,
  FormDecimal,
  FormInteger,
  FormMoney,
  FormText,
  FormTime,
} from './forms/TextFields';
export { useAction, type Action } from './forms/useAction';
export { useFormField, type FormFieldProps } from './forms/useFormField';
export { useSubmit, type Submit } from './forms/useSubmit';

export { Checkbox, CheckMark, Radio, SwitchRow } from './inputs/Checkbox';
export { Chip, ChipGroup, ChipRow, MultiChipGroup } from './inputs/Chip';
export { ChoiceSheet } from './inputs/ChoiceSheet';
export { ChoiceTiles } from './inputs/ChoiceTiles';
export { DateField } from './inputs/DateField';
export {
  DateRangeChip,
  DateRangeField,
  DateRangeSheet,
  type RangePreset,
} from './inputs/DateRangeField';
export { Field, SearchField } from './inputs/Field';
export { FilterChip } from './inputs/FilterChip';
export { Labelled } from './inputs/Labelled';
export { MonthPicker } from './inputs/MonthPicker';
export { DecimalField, IntegerField, MoneyField } from './inputs/NumberField';
export { toggled, type Option } from './inputs/Option';
export { Segments } from './inputs/Segments';
export { MultiSelect, PickerField, Select } from './inputs/Select';
export { Stepper } from './inputs/Stepper';
export { TimeField } from './inputs/TimeField';

export { Sheet } from './overlays/Sheet';
export { useAskReason, useConfirm } from './overlays/useConfirm';
export { useToast } from './overlays/useToast';

export { ButtonBar } from './page/ButtonBar';
export { List } from './page/List';
export { ReadView } from './page/ReadView';
export { Screen } from './page/Screen';
export { SidePane } from './page/SidePane';
export { Table, type Column } from './page/Table';

export {
  radius,
  shadow,
  size,
  space,
  typeScale,
  type Ink,
  type Theme,
  type Tone,
} from './theme/tokens';
export { useLayout, type Layout } from './theme/useLayout';
export { makeStyles, useTheme } from './theme/useTheme';
