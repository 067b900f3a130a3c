import type { Screens } from '../../lib/navigation'
import { ChannelDetailsScreen } from './channel-details-screen'
import type { Channel } from './channel-queries'
import { ChannelScreen } from './channel-screen'
import { GroupRenameScreen, NewGroupScreen } from './group-screens'
import { NewChannelScreen } from './new-channel-screen'

declare module '../../lib/navigation' {
  interface RouteParams {
    Channel: { channelId: string }
    ChannelDetails: { channelId: string }
    GroupRename: { channel: Channel }
    NewChannel: undefined
    NewGroup: undefined
  }
}

export const chatScreens: Screens = {
  Channel: ChannelScreen,
  ChannelDetails: ChannelDetailsScreen,
  GroupRename: GroupRenameScreen,
  NewChannel: NewChannelScreen,
  NewGroup: NewGroupScreen,
}
