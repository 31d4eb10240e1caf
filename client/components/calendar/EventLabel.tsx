import type { CalendarShift } from '@salver/core/rules/calendar';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { joinParts, Tap, Text } from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';

interface EventLabelProps {
  shift: CalendarShift;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The event and venue of `shift`. For an organiser it links to the event. */
export function EventLabel({ shift, style, children }: EventLabelProps): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const isOrganiser = useCan('organise');
  const { eventId, eventName, venueName, approximate } = shift;
  const content = (
    <>
      <Text weight="600" numberOfLines={2}>
        {eventName}
      </Text>
      <Text
        variant="caption"
        tone={approximate ? 'amber' : 'muted'}
        numberOfLines={approximate ? 3 : 1}
      >
        {joinParts(venueName, approximate && t('calendar.approximate'))}
      </Text>
      {children}
    </>
  );
  if (!isOrganiser) return <View style={style}>{content}</View>;
  return (
    <Tap role="link" onPress={() => navigate('Event', { eventId })} style={style}>
      {content}
    </Tap>
  );
}
