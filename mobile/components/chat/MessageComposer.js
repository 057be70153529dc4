import { messageSchema } from '@manita/rules/messages.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { deleteDraft, getDraft, updateDraft, useDraftStore } from '../../stores/draftStore.js';
import { enqueueMessage } from '../../stores/outboxStore.js';
import { layout } from '../../styles/layout.js';
import { colors, spacing } from '../../styles/theme.js';
import { translateIssue } from '../../utils/errorMessages.js';
import IconButton from '../common/IconButton.js';
import Field from '../forms/Field.js';
import TextBox from '../forms/TextBox.js';

export default function MessageComposer({ conversationId }) {
  const { t } = useTranslation();
  const draftKey = `message.${conversationId}`;
  const text = useDraftStore((state) => state.drafts[draftKey]?.text ?? '');
  const { data: body, error } = messageSchema.shape.body.safeParse(text);

  function sendMessage() {
    // Read again, so that a second tap before the next render finds nothing to send.
    if (!getDraft(draftKey)) return;
    enqueueMessage({ conversationId, body });
    deleteDraft(draftKey);
  }

  return (
    <Field error={error && text.trim() !== '' ? translateIssue(error.issues[0]) : undefined}>
      <View style={styles.row}>
        <View style={layout.fill}>
          <TextBox
            multiline
            label={t('chat.write')}
            placeholder={t('chat.write')}
            value={text}
            onChangeText={(newText) => updateDraft(draftKey, { text: newText })}
            inputStyle={styles.input}
          />
        </View>
        <IconButton
          icon="send"
          label={t('chat.send')}
          color={colors.onNavy}
          disabled={!body}
          style={styles.sendButton}
          onPress={sendMessage}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: { maxHeight: 120 },
  sendButton: { width: 50, height: 50, borderRadius: 25, backgroundColor: colors.navy },
});
