import { profileUpdateSchema } from '@manita/rules/profile.js';
import { foldText } from '@manita/rules/text.js';
import { runTransaction } from '../db/runTransaction.js';
import { OWN_PROFILE_COLUMNS } from '../members/ownProfile.js';
import { createSession } from './sessions.js';

export async function signIn(rootContext, { idToken, language }) {
  const { subject, name } = await rootContext.verifyIdToken(idToken);
  const displayName = profileUpdateSchema.safeParse({ displayName: name }).data?.displayName ?? '';

  return runTransaction(rootContext, async (context) => {
    const newUser = {
      authSubject: subject,
      displayName,
      searchText: foldText(displayName),
      language,
      createdAt: context.clock.now(),
    };
    // The no-op merge makes the statement return an existing user too.
    const [user] = await context
      .db('users')
      .insert(newUser, OWN_PROFILE_COLUMNS)
      .onConflict(context.db.raw('(auth_subject) where auth_subject is not null'))
      .merge(['authSubject']);
    return { token: await createSession(context, user.id), user };
  });
}
