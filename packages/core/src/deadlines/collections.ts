export { deadlinePresets, deadlineRules } from './rules';
