import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/forms/FieldError';
import { Button } from '@/components/ui/Button';
import { HStack } from '@/components/ui/Stack';
import { useExecuteCommand, useRunCommand } from '@/hooks/useCommand';
import { useAdapters } from '@/hooks/useServices';
import type { MessageWithProposal } from '@/services/agent/messages';
import { cancelProposal, confirmProposal } from '@/services/agent/proposals';
import { reportError } from '@/services/logError';

import type { ProposalContext } from './proposalDescription';
import { useOpenProposalForm } from './useProposalNavigation';

type Props = { message: MessageWithProposal; context: ProposalContext; isDisabled: boolean };

export function ProposalActions({ message, context, isDisabled }: Props) {
  const { haptics } = useAdapters();
  const execute = useExecuteCommand();
  const runCommand = useRunCommand();
  const openForm = useOpenProposalForm();
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleConfirm() {
    execute((tx) => confirmProposal(tx, message.id)).then(
      () => haptics.playSuccess(),
      (error) => setErrorMessage(reportError('Confirming a proposal', error)),
    );
  }

  const handleEdit = () => openForm(message, context);
  const handleCancel = () => runCommand((tx) => cancelProposal(tx, message.id));
  const buttonProps = { isCompact: true, isDisabled };

  return (
    <>
      <FieldError message={errorMessage} />
      <HStack gap="sm" isWrapping>
        <View style={styles.secondary}>
          <Button {...buttonProps} label="Cancel" variant="secondary" onPress={handleCancel} />
        </View>
        <View style={styles.secondary}>
          <Button {...buttonProps} label="Edit" variant="secondary" onPress={handleEdit} />
        </View>
        <View style={styles.primary}>
          <Button {...buttonProps} label="Confirm" onPress={handleConfirm} />
        </View>
      </HStack>
    </>
  );
}

// Confirm takes most of the free width. When it wraps, the other two share their row.
const styles = StyleSheet.create({ secondary: { flexGrow: 1 }, primary: { flexGrow: 20 } });
