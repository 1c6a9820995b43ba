/** Requests a reset, runs the mail job and returns the token of the mailed link. */
export async function requestResetToken(server, email) {
  await server.visitorClient.post('/auth/forgot').send({ email });
  await server.runPendingJobs();
  return server.sentMail.at(-1).text.match(/\?token=(\S+)/)[1];
}
