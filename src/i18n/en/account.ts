export const account = {
  signIn: 'Sign in',
  haveAccount: 'I already have an account',
  signedIn: 'Signed in as {{email}}',
  sessionEnded: 'You were signed out. Your collection is still on this device.',
  signInErrors: {
    offline: 'Signing in needs a connection.',
    refused: 'Sign-in was refused. Try again.',
    failed: 'Sign-in did not finish. Try again in a moment.',
  },
  signedOut: {
    title: 'Back up your shelf',
    message: 'A free account keeps your collection safe and syncs it across your devices.',
    returningTitle: 'Sync is paused',
    returningMessage: 'Sign in as {{email}} to resume syncing.',
    pendingMessage_one: 'Sign in as {{email}} to send {{total}} change.',
    pendingMessage_other: 'Sign in as {{email}} to send {{total}} changes.',
  },
  backupReminder: {
    title: 'Your collection is only on this device',
    action: 'Back it up for free',
    dismiss: 'Dismiss the backup reminder',
  },
  merge: {
    title: 'Add these items to your account?',
    message_one:
      '{{total}} item on this device is not in {{email}}. Add it to back it up and see it on your other devices.',
    message_other:
      '{{total}} items on this device are not in {{email}}. Add them to back them up and see them on your other devices.',
    otherAccountTitle: 'From another account',
    otherAccountMessage:
      'This includes the collection of {{emails}}, with any changes that were not sent to that account.',
    declineNote:
      'If not, they are kept but hidden while you are signed in. You can merge later from Settings.',
    confirm: 'Merge into my account',
    decline: 'Not now',
    row: 'Merge items on this device',
    done: 'Added to your account',
  },
  signOut: {
    action: 'Sign out',
    message:
      'Your synced collection stays in your account. If you keep it on this device too, changes you make here are sent when you sign in again.',
    pendingTitle_one: '{{total}} change has not synced',
    pendingTitle_other: '{{total}} changes have not synced',
    conflictTitle_one: '{{total}} conflict still needs review',
    conflictTitle_other: '{{total}} conflicts still need review',
    lossWarning: 'Removing the collection from this device loses what exists only here.',
    keep: 'Keep on this device',
    remove: 'Remove from this device',
    done: 'Signed out',
    failed: 'Sign-out did not finish. Try again.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'This permanently deletes {{email}} with all its items and photos. It does not cancel a subscription.',
    keepCopy: 'Keep a copy on this device',
    confirm: 'Delete my account',
    done: 'Your account was deleted',
    failedTitle: 'The deletion was not confirmed',
    failedMessage: 'Nothing was removed from this device. Check your connection and try again.',
  },
};
