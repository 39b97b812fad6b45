// Only Android has notification channels.

export async function createChannel(_channelId: string, _name: string): Promise<void> {}

export async function isChannelBlocked(_channelId: string): Promise<boolean> {
  return false;
}
