/** Enough of the trade's jobs to tell a column of roles from one of names. "Camera pans" is none. */
export const CREW_ROLE =
  /\b(director|producer|manager|coordinator|supervisor|assistant|operator|designer|stylist|artist|editor|mixer|recordist|planner|\w+graph(er|y)|op|shooter|gaffer|grip|electrician|spark|runner|driver|medic|florist|camera|sound|audio|boom|lighting|make-?up|hair|wardrobe|props|catering|do?p|a[cd]|pa|dit|dj|h?mua?)\b(?![ '’][a-z])/i;
