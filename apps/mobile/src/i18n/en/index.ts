import auth from './auth.json'
import calendar from './calendar.json'
import calls from './calls.json'
import chat from './chat.json'
import common from './common.json'
import errors from './errors.json'
import files from './files.json'
import home from './home.json'
import invites from './invites.json'
import notes from './notes.json'
import notifications from './notifications.json'
import offline from './offline.json'
import partners from './partners.json'
import profile from './profile.json'
import projects from './projects.json'
import settings from './settings.json'
import tasks from './tasks.json'
import workspaces from './workspaces.json'

export const en = {
  auth,
  calls,
  chat,
  calendar,
  common,
  errors,
  files,
  home,
  invites,
  notes,
  notifications,
  offline,
  partners,
  profile,
  projects,
  settings,
  tasks,
  workspaces,
}
