import type { MutableWorkspace } from '../records/working-copy';

export function endEverySignIn(workspace: MutableWorkspace, id: string): void {
  const { signInGeneration = 0 } = workspace.members.require(id);
  workspace.members.update(id, {
    signInGeneration: signInGeneration + 1,
    endedSignInIds: undefined,
    pushToken: undefined,
  });
}
