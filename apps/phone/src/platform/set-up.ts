// The system may start the app only to run this task, so it is defined before any screen.
import './change-alert-task';
