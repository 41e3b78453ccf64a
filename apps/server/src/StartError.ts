/** A reason not to start that whoever runs the server can fix. It is printed without a stack. */
export class StartError extends Error {}
