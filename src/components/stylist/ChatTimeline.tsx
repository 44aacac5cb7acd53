import { parseISO } from 'date-fns';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatDayTitle } from '../../domain/calendarDates';
import { toIsoDate } from '../../domain/dates';
import type { OutgoingMessage } from '../../stores/chatStore';
import { useToday } from '../../stores/useToday';
import { spacing } from '../../styles/metrics';
import type { ChatMessage } from '../../types/records';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { OutgoingQuestion } from './OutgoingQuestion';
import { QuestionBubble } from './QuestionBubble';
import { StylistReply } from './StylistReply';

const PAGE_MESSAGE_COUNT = 20;
const TODAYS_PICK_KEY = 'todaysPick';

type Props = {
  messages: ChatMessage[];
  outgoingMessages: OutgoingMessage[];
  /** Shown after the messages of earlier days and before today's. */
  todaysPick: ReactNode;
};

type Row = { key: string; content: ReactNode; startsExchange: boolean };

function getLocalDate({ createdAt }: ChatMessage): string {
  return toIsoDate(parseISO(createdAt));
}

function createMessageRow({ id, role, text, outfitSuggestion }: ChatMessage): Row {
  const content =
    role === 'user' ? (
      <QuestionBubble text={text} />
    ) : (
      <StylistReply text={text} outfitSuggestion={outfitSuggestion} messageId={id} />
    );
  return { key: id, content, startsExchange: role === 'user' };
}

function createDatedRows(messages: ChatMessage[], today: string): Row[] {
  const dates = messages.map(getLocalDate);
  return messages.flatMap((message, index) => {
    if (dates[index] === dates[index - 1]) return createMessageRow(message);
    const title = (
      <AppText variant="captionMedium" color="textSecondary" isCentered>
        {formatDayTitle(getLocalDate(message), today)}
      </AppText>
    );
    return [{ key: `date-${message.id}`, content: title, startsExchange: false }, createMessageRow(message)];
  });
}

export function ChatTimeline({ messages, outgoingMessages, todaysPick }: Props): ReactElement {
  const today = useToday();
  // Counted from the start, so that new messages never push shown ones out.
  const [hiddenCount, setHiddenCount] = useState(Math.max(0, messages.length - PAGE_MESSAGE_COUNT));
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const latestRowRef = useRef<View>(null);
  const isFollowingRef = useRef(true);

  const shownMessages = messages.slice(hiddenCount);
  const rows: Row[] = [
    ...createDatedRows(
      shownMessages.filter((message) => getLocalDate(message) < today),
      today,
    ),
    { key: TODAYS_PICK_KEY, content: todaysPick, startsExchange: true },
    ...shownMessages.filter((message) => getLocalDate(message) >= today).map(createMessageRow),
    ...outgoingMessages.map((message) => ({
      key: message.id,
      content: <OutgoingQuestion message={message} />,
      startsExchange: true,
    })),
  ];
  const latestKey = rows.findLast((row) => row.startsExchange)?.key;

  useEffect(() => {
    isFollowingRef.current = true;
  }, [latestKey]);

  /** Scrolling to the end instead would push the start of a tall reply off a small screen. */
  function scrollToLatestExchange(): void {
    if (!isFollowingRef.current || !contentRef.current) return;
    latestRowRef.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: y - spacing.sm, animated: outgoingMessages.length > 0 }),
    );
  }

  function stopFollowing(): void {
    isFollowingRef.current = false;
  }

  function showEarlierMessages(): void {
    stopFollowing();
    setHiddenCount(Math.max(0, hiddenCount - PAGE_MESSAGE_COUNT));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToLatestExchange}
      onContentSizeChange={scrollToLatestExchange}
      onScrollBeginDrag={stopFollowing}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {hiddenCount > 0 && (
          <Button
            variant="neutral"
            size="small"
            label="Show earlier messages"
            style={styles.earlier}
            onPress={showEarlierMessages}
          />
        )}
        {rows.map(({ key, content }) => (
          <View key={key} ref={key === latestKey ? latestRowRef : undefined} collapsable={false}>
            {content}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  earlier: { alignSelf: 'center' },
});
