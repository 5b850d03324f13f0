import { z } from 'zod';
import { defineSystemAction } from '../actions';

/** What a sample shoot put in the workspace leaves with it. Its addresses are invented, so nothing real has them. */
export const forgetSample = defineSystemAction({
  type: 'shoot.forgetSample',
  args: z.object({}),
  describe: () => 'Take a sample out of the address book and the projects',
  apply({ shoot, bookings, locations }, _, { workspace: { contacts, places, projects } }) {
    for (const { email } of bookings.all())
      for (const { id } of email ? contacts.where('email', email) : []) contacts.remove(id);
    for (const { address } of locations.all())
      for (const { id } of address ? places.where('address', address) : []) places.remove(id);
    const project = projects.get(shoot.projectId);
    if (project?.name === shoot.title) projects.remove(project.id);
  },
});
