import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { IconButton, Input, Row, Stack, Text } from '@components/ui';
import { toast } from '@store/overlays';
import { colors, radius, size, space } from '@theme';
import { MAX_MESSAGE_LENGTH } from '#rules/chat/schemas.js';
import { leftToRight } from '#rules/text.js';
import { AttachmentChoice, AttachmentTray } from './AttachmentTray';
import { changeDraft, sendDraft, useMessageDraft } from './message-draft';
import { useAttachmentUpload } from './useAttachmentUpload';

const COUNTER_FROM = MAX_MESSAGE_LENGTH - 200;

/** The field has no hard limit, which would cut the end off a pasted text without a word. */
function LengthCounter({ length }) {
  const { t } = useTranslation('chat');
  const over = length > MAX_MESSAGE_LENGTH;
  const color = over ? colors.danger : colors.secondary;
  return (
    <Row gap="sm">
      <Stack grow>
        {over && (
          <Text variant="caption" role="alert" color={color}>
            {t('tooLong')}
          </Text>
        )}
      </Stack>
      <Text variant="caption" color={color}>
        {leftToRight(`${length} / ${MAX_MESSAGE_LENGTH}`)}
      </Text>
    </Row>
  );
}

export function Composer({ threadId, onSend }) {
  const { t } = useTranslation('chat');
  const draft = useMessageDraft(threadId);
  const upload = useAttachmentUpload(threadId);
  const [choosing, setChoosing] = useState(false);
  const { length } = draft.body.trim();
  const tooLong = length > MAX_MESSAGE_LENGTH;
  const uploading = upload.progress !== null;
  const hasFile = Boolean(draft.attachment_path);

  function choose(pickFile) {
    setChoosing(false);
    upload.attach(pickFile);
  }

  function send() {
    sendDraft(threadId).catch(() => toast(t('notQueued'), 'danger'));
    upload.dismiss();
    onSend();
  }

  return (
    <>
      {choosing && <AttachmentChoice onChoose={choose} />}
      <AttachmentTray
        draft={draft}
        upload={upload}
        onRemove={() => changeDraft(threadId, { attachment_path: null })}
      />
      {length >= COUNTER_FROM && <LengthCounter length={length} />}
      <Row gap="sm" style={styles.line}>
        <IconButton
          icon="paperclip"
          label={t('attach')}
          aria-expanded={choosing}
          disabled={uploading || hasFile}
          style={styles.round}
          onPress={() => setChoosing(!choosing)}
        />
        <Input
          multiline
          label={t('message')}
          placeholder={t('placeholder')}
          value={draft.body}
          invalid={tooLong}
          style={styles.pill}
          inputStyle={styles.field}
          onChangeText={body => changeDraft(threadId, { body })}
        />
        <IconButton
          icon="send"
          variant="filled"
          label={t('send')}
          disabled={uploading || tooLong || (length === 0 && !hasFile)}
          style={styles.round}
          onPress={send}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-end' },
  round: { borderRadius: radius.pill },
  pill: { flex: 1, minHeight: size.touch, paddingHorizontal: space.lg, borderRadius: size.touch / 2 },
  field: {
    minHeight: size.touch - 2,
    maxHeight: 114,
    paddingVertical: 9,
    // A phone's field grows with its text unasked.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
