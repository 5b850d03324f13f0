export const ROLES = { owner: 'owner', producer: 'producer', ad: 'ad', shooter: 'shooterA' };

/** The roles that each heading of the tables lets in. */
export const LETS_IN = {
  owners: ['owner'],
  producers: ['owner', 'producer'],
  staff: ['owner', 'producer', 'ad'],
  everyone: ['owner', 'producer', 'ad', 'shooter'],
};
