// Generated from apps/server/openapi.json by `npm run generate`.

export interface paths {
    "/health/live": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check Liveness */
        get: operations["checkLiveness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check Readiness */
        get: operations["checkReadiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/channels/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Messages
         * @description List newest first, deleted messages included.
         */
        get: operations["listMessages"];
        put?: never;
        /** Send Message */
        post: operations["sendMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/channels/{id}/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Message Changes
         * @description List, by revision, every message created or changed since `afterMessageId` was sent.
         */
        get: operations["listMessageChanges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/messages/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Message */
        get: operations["getMessage"];
        put?: never;
        post?: never;
        /** Delete Message */
        delete: operations["deleteMessage"];
        options?: never;
        head?: never;
        /** Update Message */
        patch: operations["updateMessage"];
        trace?: never;
    };
    "/messages/{id}/reactions/{emoji}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Add Reaction */
        put: operations["addReaction"];
        post?: never;
        /** Remove Reaction */
        delete: operations["removeReaction"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces/{id}/channels": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Channels
         * @description List the caller's channels by last activity.
         */
        get: operations["listChannels"];
        put?: never;
        /**
         * Create Channel
         * @description If the pair already has a private channel, answer 200 with it, under its own id.
         */
        post: operations["createChannel"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces/{id}/unread-summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Unread Summary */
        get: operations["getUnreadSummary"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/channels/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Channel */
        get: operations["getChannel"];
        put?: never;
        post?: never;
        /** Delete Channel */
        delete: operations["deleteChannel"];
        options?: never;
        head?: never;
        /** Update Channel */
        patch: operations["updateChannel"];
        trace?: never;
    };
    "/channels/{id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Read State */
        put: operations["updateReadState"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/channels/{id}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Channel Members */
        get: operations["listChannelMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/channels/{id}/members/{userId}/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Channel Access Preview */
        get: operations["getChannelAccessPreview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/channels/{id}/members/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Add Channel Member
         * @description Add a person to a group. A project's channel follows `/projects/{id}/members`.
         */
        put: operations["addChannelMember"];
        post?: never;
        /**
         * Remove Channel Member
         * @description Remove a person from a group. The caller's own id leaves it.
         */
        delete: operations["removeChannelMember"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces/{id}/assigned-tasks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Assigned Tasks
         * @description List the caller's tasks behind one figure of the personal dashboard.
         */
        get: operations["listAssignedTasks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/projects/{id}/tasks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Project Tasks
         * @description List by status, then by due date; done tasks by latest completion.
         */
        get: operations["listProjectTasks"];
        put?: never;
        /** Create Task */
        post: operations["createTask"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Task */
        get: operations["getTask"];
        put?: never;
        post?: never;
        /** Delete Task */
        delete: operations["deleteTask"];
        options?: never;
        head?: never;
        /** Update Task */
        patch: operations["updateTask"];
        trace?: never;
    };
    "/workspaces/{id}/dashboard": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Personal Dashboard */
        get: operations["getPersonalDashboard"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/projects/{id}/dashboard": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Project Dashboard */
        get: operations["getProjectDashboard"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces/{id}/projects": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Projects */
        get: operations["listProjects"];
        put?: never;
        /** Create Project */
        post: operations["createProject"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces/{id}/grouped-projects": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Grouped Projects
         * @description List each project once in each of its groups. Projects without a group come last.
         */
        get: operations["listGroupedProjects"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/projects/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Project */
        get: operations["getProject"];
        put?: never;
        post?: never;
        /** Delete Project */
        delete: operations["deleteProject"];
        options?: never;
        head?: never;
        /** Update Project */
        patch: operations["updateProject"];
        trace?: never;
    };
    "/projects/{id}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Project Members */
        get: operations["listProjectMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/projects/{id}/members/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Add Project Member */
        put: operations["addProjectMember"];
        post?: never;
        /** Remove Project Member */
        delete: operations["removeProjectMember"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Notifications
         * @description List the caller's notifications, newest first.
         */
        get: operations["listNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count Unread Notifications */
        get: operations["countUnreadNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Mark All Notifications Read */
        put: operations["markAllNotificationsRead"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/{id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Mark Notification Read */
        put: operations["markNotificationRead"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/notification-settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Notification Settings */
        get: operations["getNotificationSettings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/notification-settings/{kind}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Update Notification Setting
         * @description While a kind is disabled, no notification of it is created.
         */
        put: operations["updateNotificationSetting"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/device-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Save Device Token
         * @description Register the caller's device until its auth session ends. Repeat it at each app start.
         */
        put: operations["saveDeviceToken"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces/{id}/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Events
         * @description List the events that overlap a range, by start.
         */
        get: operations["listEvents"];
        put?: never;
        /** Create Event */
        post: operations["createEvent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces/{id}/event-days": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Count Events By Day
         * @description Count the events of each day, for the month view.
         */
        get: operations["countEventsByDay"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces/{id}/upcoming-events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Upcoming Events
         * @description List the events behind `upcomingEventCount` of the personal dashboard.
         */
        get: operations["listUpcomingEvents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces/{id}/event-invitation-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Preview Event Invitation
         * @description Tell staff which other partners each invited guest would meet. Nothing is saved.
         */
        post: operations["previewEventInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Event */
        get: operations["getEvent"];
        put?: never;
        post?: never;
        /** Delete Event */
        delete: operations["deleteEvent"];
        options?: never;
        head?: never;
        /** Update Event */
        patch: operations["updateEvent"];
        trace?: never;
    };
    "/events/{id}/attendees": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Event Attendees
         * @description List the invitees and followers whom the caller may know, by name.
         */
        get: operations["listEventAttendees"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/follow": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Follow Event */
        put: operations["followEvent"];
        post?: never;
        /**
         * Unfollow Event
         * @description An invitee who unfollows stays invited.
         */
        delete: operations["unfollowEvent"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/reminders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Local Reminders
         * @description List the caller's nearest 64 future reminders in all workspaces, for local scheduling.
         */
        get: operations["listLocalReminders"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces/{id}/notes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Notes
         * @description List by latest change.
         */
        get: operations["listNotes"];
        put?: never;
        /** Create Note */
        post: operations["createNote"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notes/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Note */
        get: operations["getNote"];
        put?: never;
        post?: never;
        /** Delete Note */
        delete: operations["deleteNote"];
        options?: never;
        head?: never;
        /** Update Note */
        patch: operations["updateNote"];
        trace?: never;
    };
    "/notes/{id}/tasks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Note Tasks
         * @description List the tasks that were made from the note, oldest first.
         */
        get: operations["listNoteTasks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/channels/{id}/calls": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Channel Calls
         * @description List newest first.
         */
        get: operations["listChannelCalls"];
        put?: never;
        /**
         * Start Channel Call
         * @description Start a call, or answer 200 with the active one. The frame `call.join` joins it.
         */
        post: operations["startChannelCall"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/calls": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Event Calls
         * @description List newest first.
         */
        get: operations["listEventCalls"];
        put?: never;
        /**
         * Start Event Call
         * @description As for a channel. An event without `callRoom` answers 409 `event_has_no_call`.
         */
        post: operations["startEventCall"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calls/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Call */
        get: operations["getCall"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/projects/{id}/files": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Project Files
         * @description List the project's uploads and its channel's attachments, newest first.
         */
        get: operations["listProjectFiles"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create File */
        post: operations["createFile"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files/{id}/content": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Upload File Content
         * @description Repeat it to retry. Content never changes once the status is ready.
         */
        put: operations["uploadFileContent"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download File */
        get: operations["downloadFile"];
        put?: never;
        post?: never;
        /**
         * Delete File
         * @description Delete a file, or cancel its upload.
         */
        delete: operations["deleteFile"];
        options?: never;
        head?: never;
        /** Update File */
        patch: operations["updateFile"];
        trace?: never;
    };
    "/files/{id}/metadata": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get File Metadata */
        get: operations["getFileMetadata"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files/{id}/thumbnail": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Thumbnail */
        get: operations["downloadThumbnail"];
        /**
         * Upload Thumbnail
         * @description Set the poster of a video. For an attachment, call it before sending the message.
         */
        put: operations["uploadThumbnail"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/avatar": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Upload Avatar
         * @description Take an image of at most 10 MB, and crop it to a square.
         */
        put: operations["uploadAvatar"];
        post?: never;
        /** Delete Avatar */
        delete: operations["deleteAvatar"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{userId}/avatar": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Download Avatar
         * @description The target of `avatarUrl`, whose `version` parameter only varies the cache key.
         */
        get: operations["downloadAvatar"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces/{id}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Members */
        get: operations["listMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces/{id}/members/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Member */
        get: operations["getMember"];
        put?: never;
        post?: never;
        /**
         * Remove Member
         * @description Remove a person, as the owner; or leave, by naming oneself.
         *
         *     `successorId`, who is staff, takes over the person's partners and open tasks.
         */
        delete: operations["removeMember"];
        options?: never;
        head?: never;
        /** Update Member */
        patch: operations["updateMember"];
        trace?: never;
    };
    "/workspaces/{id}/partners": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Partners */
        get: operations["listPartners"];
        put?: never;
        /** Create Partner */
        post: operations["createPartner"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/partners/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Partner */
        get: operations["getPartner"];
        put?: never;
        post?: never;
        /** Delete Partner */
        delete: operations["deletePartner"];
        options?: never;
        head?: never;
        /** Update Partner */
        patch: operations["updatePartner"];
        trace?: never;
    };
    "/partners/{id}/contacts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Contacts */
        get: operations["listContacts"];
        put?: never;
        /** Create Contact */
        post: operations["createContact"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/contacts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Contact */
        delete: operations["deleteContact"];
        options?: never;
        head?: never;
        /** Update Contact */
        patch: operations["updateContact"];
        trace?: never;
    };
    "/tasks/{id}/comments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Comments
         * @description List newest first.
         */
        get: operations["listComments"];
        put?: never;
        /** Create Comment */
        post: operations["createComment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/comments/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Comment */
        delete: operations["deleteComment"];
        options?: never;
        head?: never;
        /** Update Comment */
        patch: operations["updateComment"];
        trace?: never;
    };
    "/workspaces/{id}/partner-alerts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Partner Alerts
         * @description List, by name, the partners that need attention.
         */
        get: operations["listPartnerAlerts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/partners/{id}/relationship": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Relationship */
        get: operations["getRelationship"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/partners/{id}/tasks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Partner Tasks
         * @description List open tasks by due date, so overdue ones come first.
         */
        get: operations["listPartnerTasks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/partners/{id}/timeline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Timeline */
        get: operations["listTimeline"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/partners/{id}/contact-logs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Contact Log */
        post: operations["createContactLog"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/contact-logs/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Contact Log */
        delete: operations["deleteContactLog"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/partners/{id}/access": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Partner Access */
        get: operations["getPartnerAccess"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/projects/{id}/guest-view/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Guest View
         * @description List what the guest reads. Messages and attachments need the caller to be in the project.
         */
        get: operations["listGuestView"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/partners/{id}/end-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Preview Partnership End */
        get: operations["previewPartnershipEnd"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/partners/{id}/end": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * End Partnership
         * @description Remove the partner's guests, revoke its invites and make it inactive.
         */
        post: operations["endPartnership"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces/{id}/members/{userId}/handover-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Preview Handover
         * @description Count what `successorId` of `removeMember` would take over.
         */
        get: operations["previewHandover"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces/{id}/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Search Workspace
         * @description List by type. Partners, contacts and projects sort by name, and the rest newest first.
         */
        get: operations["searchWorkspace"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/messages/{id}/context": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Message Context
         * @description Get the page of the channel's history that has this message in its middle.
         */
        get: operations["getMessageContext"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces/{id}/partner-imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Preview Partner Import
         * @description Read a CSV or XLSX file, and save nothing.
         */
        post: operations["previewPartnerImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces/{id}/partner-imports/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Confirm Partner Import
         * @description Send the previewed file and `columns` again to save its new rows. A repeat adds nothing.
         */
        post: operations["confirmPartnerImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces/{id}/partner-export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Export Partners
         * @description Download the partners and their contacts as CSV.
         */
        get: operations["exportPartners"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces/{id}/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Export Workspace
         * @description Download everything that the owner reads, as a ZIP of JSON and files.
         */
        get: operations["exportWorkspace"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces/{id}/custom-groups": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Custom Groups */
        get: operations["listCustomGroups"];
        put?: never;
        /** Create Custom Group */
        post: operations["createCustomGroup"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/custom-groups/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Custom Group */
        get: operations["getCustomGroup"];
        put?: never;
        post?: never;
        /** Delete Custom Group */
        delete: operations["deleteCustomGroup"];
        options?: never;
        head?: never;
        /** Update Custom Group */
        patch: operations["updateCustomGroup"];
        trace?: never;
    };
    "/workspaces": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Workspaces */
        get: operations["listWorkspaces"];
        put?: never;
        /** Create Workspace */
        post: operations["createWorkspace"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Workspace */
        get: operations["getWorkspace"];
        put?: never;
        post?: never;
        /** Delete Workspace */
        delete: operations["deleteWorkspace"];
        options?: never;
        head?: never;
        /** Update Workspace */
        patch: operations["updateWorkspace"];
        trace?: never;
    };
    "/workspaces/{id}/ownership-transfer": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Transfer Ownership */
        post: operations["transferOwnership"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/server": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Server */
        get: operations["getServer"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Up */
        post: operations["signUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign In */
        post: operations["signIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Out */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Password Reset
         * @description Mail a reset link. The answer is the same whether or not the address has an account.
         */
        post: operations["requestPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset/complete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Reset Password
         * @description Set the password and revoke every auth session.
         */
        post: operations["resetPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Account */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        /**
         * Delete Account
         * @description Answers 409 `owns_shared_workspace` while the caller owns a workspace with other people.
         */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        /** Update Account */
        patch: operations["updateAccount"];
        trace?: never;
    };
    "/account/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Change Password
         * @description Set the password and revoke every other auth session.
         */
        put: operations["changePassword"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/email-confirmation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Email Confirmation
         * @description Mail a six-digit code, which replaces any earlier one.
         */
        post: operations["requestEmailConfirmation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/email-confirmation/complete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm Email */
        post: operations["confirmEmail"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/auth-sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Auth Sessions
         * @description List the signed-in devices, latest sign-in first.
         */
        get: operations["listAuthSessions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/auth-sessions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke Auth Session */
        delete: operations["revokeAuthSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces/{id}/invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Invites
         * @description List pending invites, expired ones included, newest first. A member gets those of guests.
         */
        get: operations["listInvites"];
        put?: never;
        /**
         * Create Invite
         * @description Invite an address, replacing its pending invite.
         */
        post: operations["createInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces/{id}/guest-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Guest Preview
         * @description Tell staff what a guest would gain in each project, and who else is involved there.
         */
        get: operations["getGuestPreview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/{id}/resend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Resend Invite
         * @description Issue a new token that lasts 14 days. The previous link stops working.
         */
        post: operations["resendInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke Invite */
        delete: operations["revokeInvite"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Received Invites
         * @description List the invites that the caller can accept. Empty until their address is confirmed.
         */
        get: operations["listReceivedInvites"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/lookup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Look Up Invite
         * @description Read the invite of a link, before or after signing in.
         *
         *     Answers 404 `invite_not_found`, or 403 `invite_expired`, `invite_used`, `invite_declined` or
         *     `invite_revoked`.
         */
        post: operations["lookUpInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Accept Invite
         * @description Join the workspace. Answers 403 as a lookup does, or with `invite_email_mismatch`.
         */
        post: operations["acceptInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline Invite */
        post: operations["declineInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feedback": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Feedback */
        post: operations["createFeedback"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export interface webhooks {
    websocket: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Exchange Frames
         * @description Not an HTTP operation: the request and response are the frames of the WebSocket at `/ws`.
         */
        post: operations["exchangeFrames"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export interface components {
    schemas: {
        /**
         * AccessChange
         * @description The data of an `access.changed` frame.
         */
        AccessChange: {
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /** Accessrevision */
            accessRevision: number;
        };
        /** AccessChangedFrame */
        AccessChangedFrame: {
            /**
             * Type
             * @constant
             */
            type: "access.changed";
            data: components["schemas"]["AccessChange"];
        };
        /** AccountDelete */
        AccountDelete: {
            /** Password */
            password: string;
        };
        /** AccountResponse */
        AccountResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /** Isemailconfirmed */
            isEmailConfirmed: boolean;
            /** Displayname */
            displayName: string;
            /** Avatarurl */
            avatarUrl: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** AccountUpdate */
        AccountUpdate: {
            /** Displayname */
            displayName?: string;
        };
        /**
         * AlertReason
         * @enum {string}
         */
        AlertReason: "overdue_tasks" | "renewal_due" | "contact_due";
        /** ApiModel */
        ApiModel: Record<string, never>;
        /**
         * AssignedTaskFilter
         * @enum {string}
         */
        AssignedTaskFilter: "open" | "overdue" | "completed_this_week";
        /**
         * AssigneeKind
         * @enum {string}
         */
        AssigneeKind: "staff" | "guest";
        /** Attachment */
        Attachment: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Mimetype */
            mimeType: string;
            /** Sizebytes */
            sizeBytes: number;
            /**
             * Width
             * @description The upright width in pixels of an image, or of a video's poster.
             */
            width: number | null;
            /** Height */
            height: number | null;
            /** Hasthumbnail */
            hasThumbnail: boolean;
        };
        /** AuthFrame */
        AuthFrame: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "auth";
            /** Token */
            token: string;
        };
        /** AuthResponse */
        AuthResponse: {
            /** Token */
            token: string;
            user: components["schemas"]["AccountResponse"];
        };
        /** AuthSessionResponse */
        AuthSessionResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Devicename */
            deviceName: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Lastusedat
             * Format: date-time
             * @description Accurate to one hour.
             */
            lastUsedAt: string;
            /**
             * Iscurrent
             * @description Whether this request was made with it.
             */
            isCurrent: boolean;
        };
        /** CallCandidateFrame */
        CallCandidateFrame: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "call.candidate";
            data: components["schemas"]["IceCandidate"];
        };
        /** CallChangeFrame */
        CallChangeFrame: {
            /**
             * Type
             * @enum {string}
             */
            type: "call.started" | "call.updated";
            data: components["schemas"]["CallSummary"];
        };
        /** CallCreate */
        CallCreate: {
            /** @description Ignored if a call is already active. */
            mode: components["schemas"]["CallMode"];
        };
        /** CallDescriptionFrame */
        CallDescriptionFrame: {
            /**
             * Type
             * @constant
             */
            type: "call.description";
            data: components["schemas"]["RemoteDescription"];
        };
        /** CallDescriptionRequestFrame */
        CallDescriptionRequestFrame: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "call.description";
            data: components["schemas"]["SessionDescription"];
        };
        /** CallError */
        CallError: {
            /**
             * Callid
             * Format: uuid
             */
            callId: string;
            /** Code */
            code: string;
            /** Message */
            message: string;
        };
        /** CallErrorFrame */
        CallErrorFrame: {
            /**
             * Type
             * @constant
             */
            type: "call.error";
            data: components["schemas"]["CallError"];
        };
        /** CallJoinFrame */
        CallJoinFrame: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "call.join";
            data: components["schemas"]["JoinRequest"];
        };
        /** CallJoinedFrame */
        CallJoinedFrame: {
            /**
             * Type
             * @constant
             */
            type: "call.joined";
            data: components["schemas"]["JoinResult"];
        };
        /** CallLeaveFrame */
        CallLeaveFrame: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "call.leave";
        };
        /** CallListItem */
        CallListItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /** Channelid */
            channelId: string | null;
            /** Eventid */
            eventId: string | null;
            /** Roomname */
            roomName: string;
            mode: components["schemas"]["CallMode"];
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /** Endedat */
            endedAt: string | null;
            /**
             * Startedby
             * @description Null, as `starter` is, if the caller may not know that person.
             */
            startedBy: string | null;
            starter: components["schemas"]["Person"] | null;
            /**
             * Participantcount
             * @description The people who are in the call now.
             */
            participantCount: number;
            /**
             * Attendeecount
             * @description The people who have been in the call at any time.
             */
            attendeeCount: number;
        };
        /**
         * CallMode
         * @enum {string}
         */
        CallMode: "audio" | "video";
        /** CallParticipantsFrame */
        CallParticipantsFrame: {
            /**
             * Type
             * @constant
             */
            type: "call.participants";
            data: components["schemas"]["ParticipantList"];
        };
        /** CallPeerCloseFrame */
        CallPeerCloseFrame: {
            /**
             * Type
             * @constant
             */
            type: "call.peer_close";
            data: components["schemas"]["PeerReference"];
        };
        /** CallPeerOpenFrame */
        CallPeerOpenFrame: {
            /**
             * Type
             * @constant
             */
            type: "call.peer_open";
            data: components["schemas"]["PeerOptions"];
        };
        /** CallResponse */
        CallResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /** Channelid */
            channelId: string | null;
            /** Eventid */
            eventId: string | null;
            /** Roomname */
            roomName: string;
            mode: components["schemas"]["CallMode"];
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /** Endedat */
            endedAt: string | null;
            /**
             * Startedby
             * @description Null, as `starter` is, if the caller may not know that person.
             */
            startedBy: string | null;
            starter: components["schemas"]["Person"] | null;
            /**
             * Participantcount
             * @description The people who are in the call now.
             */
            participantCount: number;
            /**
             * Attendeecount
             * @description The people who have been in the call at any time.
             */
            attendeeCount: number;
            /**
             * Title
             * @description The title of the event, or the name under which the caller sees the channel.
             */
            title: string;
            /** Projectid */
            projectId: string | null;
            /** Projectname */
            projectName: string | null;
            /**
             * Attendees
             * @description The attendees whom the caller may know and who are still in the workspace.
             */
            attendees: components["schemas"]["Person"][];
            /**
             * Noteid
             * @description The caller's own meeting note for this call.
             */
            noteId: string | null;
            /**
             * Isincoming
             * @description Whether to prompt the caller to join.
             *
             *     The call is active, they have neither started nor joined it, and they have not muted its
             *     channel, or they follow its event without having declined.
             */
            isIncoming: boolean;
        };
        /** CallSendVideoFrame */
        CallSendVideoFrame: {
            /**
             * Type
             * @constant
             */
            type: "call.send_video";
            data: components["schemas"]["VideoRequest"];
        };
        /** CallStateFrame */
        CallStateFrame: {
            /**
             * Type
             * @constant
             */
            type: "call.state";
            data: components["schemas"]["ParticipantState"];
        };
        /** CallStateRequestFrame */
        CallStateRequestFrame: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "call.state";
            data: components["schemas"]["MediaState"];
        };
        /** CallSubscriptionFrame */
        CallSubscriptionFrame: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "call.subscribe_video";
            data: components["schemas"]["VideoSubscription"];
        };
        /**
         * CallSummary
         * @description The fields that are the same for every reader.
         */
        CallSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /** Channelid */
            channelId: string | null;
            /** Eventid */
            eventId: string | null;
            /** Roomname */
            roomName: string;
            mode: components["schemas"]["CallMode"];
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /** Endedat */
            endedAt: string | null;
        };
        /** CellProblem */
        CellProblem: {
            field: components["schemas"]["ImportField"];
            /** Code */
            code: string;
            /** Value */
            value: string;
        };
        /**
         * ChannelAccessPreview
         * @description What a person gains by being added to a channel.
         */
        ChannelAccessPreview: {
            /** Messagecount */
            messageCount: number;
            /** Filecount */
            fileCount: number;
            /**
             * Otherpartners
             * @description Partners, other than the person's own, whose guests are or were in the channel.
             */
            otherPartners: components["schemas"]["ChannelPartner"][];
        };
        /** ChannelCreate */
        ChannelCreate: {
            /**
             * Id
             * Format: uuid
             * @description Generate it on the client to make the request safe to repeat.
             */
            id?: string;
            kind: components["schemas"]["ChannelKind"];
            /**
             * Name
             * @description Required for a group. A private channel has none.
             */
            name?: string | null;
            /**
             * Memberids
             * @description The caller is always a member. A private channel takes exactly one other person.
             */
            memberIds: string[];
        };
        /** ChannelDetailResponse */
        ChannelDetailResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /** Projectid */
            projectId: string | null;
            kind: components["schemas"]["ChannelKind"];
            /** Name */
            name: string | null;
            /**
             * Displayname
             * @description The name of the group, of the project, or of the other person.
             */
            displayName: string;
            /** @description Set for a private channel. */
            otherPerson: components["schemas"]["Person"] | null;
            /**
             * Createdby
             * Format: uuid
             */
            createdBy: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Lastactivityat
             * Format: date-time
             */
            lastActivityAt: string;
            /** @description The latest message that is not deleted. */
            lastMessage: components["schemas"]["MessageResponse"] | null;
            /**
             * Unreadcount
             * @description Other people's undeleted messages after `lastReadSequence`, counted up to 1,000.
             */
            unreadCount: number;
            /** Lastreadsequence */
            lastReadSequence: number;
            /** Lastreadat */
            lastReadAt: string | null;
            /** Ismuted */
            isMuted: boolean;
            /**
             * Isarchived
             * @description The channel's project is archived, so no message can be sent, changed or reacted to.
             */
            isArchived: boolean;
            /** Cansend */
            canSend: boolean;
            /**
             * Canedit
             * @description The caller may rename the channel, and add and remove members.
             */
            canEdit: boolean;
            /** Canleave */
            canLeave: boolean;
            /** Candelete */
            canDelete: boolean;
            /** Membercount */
            memberCount: number;
            /** Guestcount */
            guestCount: number;
            /**
             * Guestpartnernames
             * @description The partners whose guests can read the channel. Empty when the caller is a guest.
             */
            guestPartnerNames: string[];
        };
        /**
         * ChannelKind
         * @enum {string}
         */
        ChannelKind: "private" | "group";
        /** ChannelPartner */
        ChannelPartner: {
            /** Name */
            name: string;
            /**
             * Iscurrent
             * @description False if every guest of this partner has left the channel.
             */
            isCurrent: boolean;
        };
        /** ChannelResponse */
        ChannelResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /** Projectid */
            projectId: string | null;
            kind: components["schemas"]["ChannelKind"];
            /** Name */
            name: string | null;
            /**
             * Displayname
             * @description The name of the group, of the project, or of the other person.
             */
            displayName: string;
            /** @description Set for a private channel. */
            otherPerson: components["schemas"]["Person"] | null;
            /**
             * Createdby
             * Format: uuid
             */
            createdBy: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Lastactivityat
             * Format: date-time
             */
            lastActivityAt: string;
            /** @description The latest message that is not deleted. */
            lastMessage: components["schemas"]["MessageResponse"] | null;
            /**
             * Unreadcount
             * @description Other people's undeleted messages after `lastReadSequence`, counted up to 1,000.
             */
            unreadCount: number;
            /** Lastreadsequence */
            lastReadSequence: number;
            /** Lastreadat */
            lastReadAt: string | null;
            /** Ismuted */
            isMuted: boolean;
            /**
             * Isarchived
             * @description The channel's project is archived, so no message can be sent, changed or reacted to.
             */
            isArchived: boolean;
            /** Cansend */
            canSend: boolean;
            /**
             * Canedit
             * @description The caller may rename the channel, and add and remove members.
             */
            canEdit: boolean;
            /** Canleave */
            canLeave: boolean;
            /** Candelete */
            canDelete: boolean;
        };
        /** ChannelUpdate */
        ChannelUpdate: {
            /** Name */
            name?: string;
            /**
             * Ismuted
             * @description Applies to the caller alone.
             */
            isMuted?: boolean;
        };
        /** ClientFrame */
        ClientFrame: components["schemas"]["AuthFrame"] | components["schemas"]["PingFrame"] | components["schemas"]["TypingRequestFrame"] | components["schemas"]["CallJoinFrame"] | components["schemas"]["CallLeaveFrame"] | components["schemas"]["CallStateRequestFrame"] | components["schemas"]["CallDescriptionRequestFrame"] | components["schemas"]["CallCandidateFrame"] | components["schemas"]["CallSubscriptionFrame"];
        /** CommentCreate */
        CommentCreate: {
            /**
             * Id
             * Format: uuid
             * @description Generate it on the client to make the request safe to repeat.
             */
            id?: string;
            /** Body */
            body: string;
            /**
             * Mentioneduserids
             * @description The people that `body` names as `@Display Name`. Only those who read it are notified.
             * @default []
             */
            mentionedUserIds?: string[];
            /**
             * @description A comment on a staff_only task is staff_only, and stays so if the task is shared later.
             * @default shared
             */
            visibility?: components["schemas"]["Visibility"];
        };
        /** CommentResponse */
        CommentResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Taskid
             * Format: uuid
             */
            taskId: string;
            /** @description Null if the caller may not know the author. */
            author: components["schemas"]["Person"] | null;
            /** Body */
            body: string;
            /** Mentions */
            mentions: components["schemas"]["Person"][];
            visibility: components["schemas"]["Visibility"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Editedat */
            editedAt: string | null;
            /** Canedit */
            canEdit: boolean;
            /** Candelete */
            canDelete: boolean;
        };
        /** CommentUpdate */
        CommentUpdate: {
            /** Body */
            body: string;
            /** Mentioneduserids */
            mentionedUserIds?: string[];
        };
        /** ContactCreate */
        ContactCreate: {
            /**
             * Id
             * Format: uuid
             * @description Generate it on the client to make the request safe to repeat.
             */
            id?: string;
            /** Name */
            name: string;
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Role */
            role?: string | null;
            /** Phone */
            phone?: string | null;
        };
        /** ContactLogCreate */
        ContactLogCreate: {
            /**
             * Id
             * Format: uuid
             * @description Generate it on the client to make the request safe to repeat.
             */
            id?: string;
            kind: components["schemas"]["ContactLogKind"];
            /**
             * Summary
             * @default
             */
            summary?: string;
            /**
             * Occurredat
             * @description Defaults to, and is capped at, now.
             */
            occurredAt?: string | null;
        };
        /**
         * ContactLogKind
         * @enum {string}
         */
        ContactLogKind: "call" | "email" | "meeting";
        /** ContactLogResponse */
        ContactLogResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Partnerid
             * Format: uuid
             */
            partnerId: string;
            kind: components["schemas"]["ContactLogKind"];
            /** Summary */
            summary: string;
            /**
             * Occurredat
             * Format: date-time
             */
            occurredAt: string;
        };
        /** ContactResponse */
        ContactResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Partnerid
             * Format: uuid
             */
            partnerId: string;
            /** Name */
            name: string;
            /** Email */
            email: string;
            /** Role */
            role: string | null;
            /** Phone */
            phone: string | null;
            /**
             * Userid
             * @description Set once the contact has joined the workspace.
             */
            userId: string | null;
        };
        /** ContactUpdate */
        ContactUpdate: {
            /** Name */
            name?: string;
            /**
             * Email
             * Format: email
             */
            email?: string;
            /** Role */
            role?: string | null;
            /** Phone */
            phone?: string | null;
        };
        /** CustomGroupCreate */
        CustomGroupCreate: {
            /**
             * Id
             * Format: uuid
             * @description Generate it on the client to make the request safe to repeat.
             */
            id?: string;
            /** Name */
            name: string;
        };
        /** CustomGroupResponse */
        CustomGroupResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /** Name */
            name: string;
            /** Sortorder */
            sortOrder: number;
        };
        /** CustomGroupUpdate */
        CustomGroupUpdate: {
            /** Name */
            name?: string;
            /**
             * Sortorder
             * @description The index to move the group to. The other groups shift.
             */
            sortOrder?: number;
        };
        /**
         * DevicePlatform
         * @enum {string}
         */
        DevicePlatform: "ios" | "android";
        /** DeviceTokenUpdate */
        DeviceTokenUpdate: {
            /**
             * Token
             * @description The native push token, or null if the device cannot obtain one.
             */
            token: string | null;
            platform: components["schemas"]["DevicePlatform"];
            /**
             * Timezone
             * @description The device's IANA time zone, which defines the day of `task_due_today`.
             * @default UTC
             */
            timeZone?: string;
        };
        /** EmailConfirmationCompletion */
        EmailConfirmationCompletion: {
            /** Code */
            code: string;
        };
        /**
         * EntityChange
         * @description The data of an `entity.changed` frame.
         */
        EntityChange: {
            /**
             * Entity
             * @enum {string}
             */
            entity: "workspace" | "member" | "invite" | "partner" | "custom_group" | "project" | "task" | "channel" | "file" | "event" | "note";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /** Projectid */
            projectId?: string | null;
        };
        /** EntityChangedFrame */
        EntityChangedFrame: {
            /**
             * Type
             * @constant
             */
            type: "entity.changed";
            data: components["schemas"]["EntityChange"];
        };
        /** ErrorFrame */
        ErrorFrame: {
            /**
             * Type
             * @constant
             */
            type: "error";
            data: components["schemas"]["ErrorResponse"];
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Code */
            code: string;
            /** Message */
            message: string;
            /**
             * Fields
             * @description Maps the name of each rejected field to an error code.
             */
            fields?: {
                [key: string]: string;
            } | null;
        };
        /**
         * EventAttendee
         * @description An invitee or a follower.
         */
        EventAttendee: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Displayname */
            displayName: string;
            /** Avatarurl */
            avatarUrl: string | null;
            role: components["schemas"]["Role"];
            /**
             * Isformermember
             * @description True only if the account was deleted. The name and the avatar are then erased.
             */
            isFormerMember: boolean;
            rsvp: components["schemas"]["Rsvp"];
        };
        /** EventCreate */
        EventCreate: {
            /**
             * Id
             * Format: uuid
             * @description Generate it on the client to make the request safe to repeat.
             */
            id?: string;
            /** Title */
            title: string;
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /**
             * Endsat
             * Format: date-time
             */
            endsAt: string;
            /** Projectid */
            projectId?: string | null;
            /**
             * Inviteeids
             * @default []
             */
            inviteeIds?: string[];
            /**
             * Location
             * @description A place, or the https address of a call.
             */
            location?: string | null;
            /**
             * Hascall
             * @description Whether the event has a Liaise call, for which the server generates `callRoom`.
             * @default false
             */
            hasCall?: boolean;
            /** Reminderminutes */
            reminderMinutes?: number | null;
            /** @description Defaults to staff_only in an internal project, and otherwise to shared. */
            visibility?: components["schemas"]["Visibility"] | null;
        };
        /** EventDay */
        EventDay: {
            /**
             * Day
             * Format: date
             */
            day: string;
            /**
             * Eventcount
             * @description A multi-day event counts on each of its days.
             */
            eventCount: number;
        };
        /** EventDays */
        EventDays: {
            /** Items */
            items: components["schemas"]["EventDay"][];
        };
        /** EventFollow */
        EventFollow: {
            /** @description If left out, a follower keeps their RSVP and a new follower has none. */
            rsvp?: components["schemas"]["Rsvp"];
        };
        /** EventListItem */
        EventListItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /** Projectid */
            projectId: string | null;
            /** Projectname */
            projectName: string | null;
            /** Title */
            title: string;
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /**
             * Endsat
             * Format: date-time
             */
            endsAt: string;
            /** Location */
            location: string | null;
            /** Callroom */
            callRoom: string | null;
            /** Reminderminutes */
            reminderMinutes: number | null;
            visibility: components["schemas"]["Visibility"];
            /** Isfollowing */
            isFollowing: boolean;
            /** @description The caller's own; none if they do not follow the event. */
            rsvp: components["schemas"]["Rsvp"];
            /**
             * Canfollow
             * @description Covers unfollowing and RSVP too. False in an archived project.
             */
            canFollow: boolean;
            /** Canedit */
            canEdit: boolean;
            /** Candelete */
            canDelete: boolean;
        };
        /** EventResponse */
        EventResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /** Projectid */
            projectId: string | null;
            /** Projectname */
            projectName: string | null;
            /** Title */
            title: string;
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /**
             * Endsat
             * Format: date-time
             */
            endsAt: string;
            /** Location */
            location: string | null;
            /** Callroom */
            callRoom: string | null;
            /** Reminderminutes */
            reminderMinutes: number | null;
            visibility: components["schemas"]["Visibility"];
            /** Isfollowing */
            isFollowing: boolean;
            /** @description The caller's own; none if they do not follow the event. */
            rsvp: components["schemas"]["Rsvp"];
            /**
             * Canfollow
             * @description Covers unfollowing and RSVP too. False in an archived project.
             */
            canFollow: boolean;
            /** Canedit */
            canEdit: boolean;
            /** Candelete */
            canDelete: boolean;
            /**
             * Createdby
             * @description Null, as `creator` is, if the caller may not know the creator.
             */
            createdBy: string | null;
            creator: components["schemas"]["Person"] | null;
            /**
             * Invitees
             * @description Those whom the caller may know, without the creator.
             */
            invitees: components["schemas"]["Person"][];
            /** Inviteeids */
            inviteeIds: string[];
            /**
             * Locationurl
             * @description `location`, if it is an https address.
             */
            locationUrl: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** EventSummary */
        EventSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /**
             * Endsat
             * Format: date-time
             */
            endsAt: string;
            /** Location */
            location: string | null;
            /** Callroom */
            callRoom: string | null;
        };
        /** EventUpdate */
        EventUpdate: {
            /** Title */
            title?: string;
            /**
             * Startsat
             * Format: date-time
             */
            startsAt?: string;
            /**
             * Endsat
             * Format: date-time
             */
            endsAt?: string;
            /**
             * Projectid
             * @description An event that staff move becomes staff_only unless `visibility` is also given.
             */
            projectId?: string | null;
            /**
             * Inviteeids
             * @description Replaces the invitees whom the caller may know.
             */
            inviteeIds?: string[];
            /** Location */
            location?: string | null;
            /** Hascall */
            hasCall?: boolean;
            /** Reminderminutes */
            reminderMinutes?: number | null;
            visibility?: components["schemas"]["Visibility"];
        };
        /** FeedbackCreate */
        FeedbackCreate: {
            /**
             * Id
             * Format: uuid
             * @description Generate it on the client to make the request safe to repeat.
             */
            id?: string;
            /** Body */
            body: string;
        };
        /** FeedbackResponse */
        FeedbackResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Body */
            body: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** FileCreate */
        FileCreate: {
            /**
             * Id
             * Format: uuid
             * @description Generate it on the client to make the request safe to repeat.
             */
            id?: string;
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /** Projectid */
            projectId?: string | null;
            /**
             * Channelid
             * @description Makes the file an attachment, which only the caller reads until it is sent.
             */
            channelId?: string | null;
            /** Name */
            name: string;
            /** Mimetype */
            mimeType: string;
            /** Sizebytes */
            sizeBytes: number;
            /** @description Only for an upload to a project. The default depends on the project's type. */
            visibility?: components["schemas"]["Visibility"] | null;
        };
        /** FileResponse */
        FileResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Mimetype */
            mimeType: string;
            /** Sizebytes */
            sizeBytes: number;
            /**
             * Width
             * @description The upright width in pixels of an image, or of a video's poster.
             */
            width: number | null;
            /** Height */
            height: number | null;
            /** Hasthumbnail */
            hasThumbnail: boolean;
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /** Projectid */
            projectId: string | null;
            /** Channelid */
            channelId: string | null;
            /** Messageid */
            messageId: string | null;
            /**
             * Uploaderid
             * Format: uuid
             */
            uploaderId: string;
            status: components["schemas"]["FileStatus"];
            /** @description Null for an attachment, which has its channel's audience. */
            visibility: components["schemas"]["Visibility"] | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** @description Null if the caller may not see that person. */
            uploader: components["schemas"]["Person"] | null;
            /**
             * Uploadurl
             * @description The path, relative to the server's address, that takes the content with PUT.
             */
            uploadUrl: string;
            /** Canedit */
            canEdit: boolean;
            /** Canchangevisibility */
            canChangeVisibility: boolean;
            /** Candelete */
            canDelete: boolean;
        };
        /**
         * FileStatus
         * @enum {string}
         */
        FileStatus: "uploading" | "ready" | "failed";
        /** FileUpdate */
        FileUpdate: {
            /** Name */
            name?: string;
            visibility?: components["schemas"]["Visibility"];
        };
        /** GroupedProject */
        GroupedProject: {
            group: components["schemas"]["ProjectGroup"];
            project: components["schemas"]["ProjectSummary"];
        };
        /** GuestAccess */
        GuestAccess: {
            guest: components["schemas"]["MemberResponse"];
            /**
             * Projects
             * @description Each includes the project's channel.
             */
            projects: components["schemas"]["NamedRow"][];
            /**
             * Channels
             * @description The guest's other group channels that the caller is in too.
             */
            channels: components["schemas"]["NamedRow"][];
            /**
             * Othergroupcount
             * @description The guest's group channels that the caller is not in. Private channels are never counted.
             */
            otherGroupCount: number;
        };
        /** GuestPreview */
        GuestPreview: {
            /** Projects */
            projects: components["schemas"]["ProjectGuestPreview"][];
        };
        /** GuestViewItem */
        GuestViewItem: {
            /**
             * Type
             * @enum {string}
             */
            type: "task" | "file" | "event" | "note" | "message";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Title
             * @description For a message, the start of its text.
             */
            title: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** HTTPValidationError */
        HTTPValidationError: {
            /** Detail */
            detail?: components["schemas"]["ValidationError"][];
        };
        /** HandoverPreview */
        HandoverPreview: {
            /** Partnercount */
            partnerCount: number;
            /** Opentaskcount */
            openTaskCount: number;
        };
        /** HealthResponse */
        HealthResponse: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /** IceCandidate */
        IceCandidate: {
            /**
             * Peerid
             * Format: uuid
             */
            peerId: string;
            /** Candidate */
            candidate: string;
            /** Sdpmid */
            sdpMid?: string | null;
            /** Sdpmlineindex */
            sdpMLineIndex?: number | null;
        };
        /** IceServer */
        IceServer: {
            /** Urls */
            urls: string[];
            /** Username */
            username: string;
            /** Credential */
            credential: string;
        };
        /** ImportColumn */
        ImportColumn: {
            /** Header */
            header: string;
            field: components["schemas"]["ImportField"];
            /** Sample */
            sample: string;
        };
        /**
         * ImportField
         * @description What a column holds.
         * @enum {string}
         */
        ImportField: "ignore" | "name" | "website" | "industry" | "tags" | "status" | "notes" | "relationship_owner" | "contact_interval_days" | "renewal_date" | "contact_name" | "contact_first_name" | "contact_last_name" | "contact_email" | "contact_role" | "contact_phone" | "partner_key";
        /** ImportPreview */
        ImportPreview: {
            /**
             * Newrowcount
             * @default 0
             */
            newRowCount?: number;
            /**
             * Duplicaterowcount
             * @default 0
             */
            duplicateRowCount?: number;
            /**
             * Invalidrowcount
             * @default 0
             */
            invalidRowCount?: number;
            /**
             * Newpartnercount
             * @default 0
             */
            newPartnerCount?: number;
            /**
             * Newcontactcount
             * @default 0
             */
            newContactCount?: number;
            /** Columns */
            columns: components["schemas"]["ImportColumn"][];
            /**
             * Rows
             * @description The first 200 rows of each status, in file order.
             */
            rows: components["schemas"]["ImportRow"][];
        };
        /** ImportRow */
        ImportRow: {
            /**
             * Rownumber
             * @description As a spreadsheet numbers it.
             */
            rowNumber: number;
            status: components["schemas"]["RowStatus"];
            /** Name */
            name: string;
            /** Contactname */
            contactName: string;
            /** Contactemail */
            contactEmail: string;
            /** Errors */
            errors: components["schemas"]["CellProblem"][];
            /**
             * Warnings
             * @description Cells that are left out although the row is imported.
             */
            warnings: components["schemas"]["CellProblem"][];
        };
        /** ImportSummary */
        ImportSummary: {
            /**
             * Newrowcount
             * @default 0
             */
            newRowCount?: number;
            /**
             * Duplicaterowcount
             * @default 0
             */
            duplicateRowCount?: number;
            /**
             * Invalidrowcount
             * @default 0
             */
            invalidRowCount?: number;
            /**
             * Newpartnercount
             * @default 0
             */
            newPartnerCount?: number;
            /**
             * Newcontactcount
             * @default 0
             */
            newContactCount?: number;
        };
        /** InvitationPreview */
        InvitationPreview: {
            /**
             * Guests
             * @description Each will read the event's title, time and location. An invitation shares no note.
             */
            guests: components["schemas"]["InvitedGuest"][];
        };
        /** InvitationPreviewRequest */
        InvitationPreviewRequest: {
            /** Projectid */
            projectId?: string | null;
            /**
             * Inviteeids
             * @description Every invitee that the event will have.
             */
            inviteeIds: string[];
        };
        /** InviteCreate */
        InviteCreate: {
            /**
             * Id
             * Format: uuid
             * @description Generate it on the client to make the request safe to repeat.
             */
            id?: string;
            /**
             * Email
             * Format: email
             */
            email: string;
            /**
             * Role
             * @enum {string}
             */
            role: "member" | "guest";
            /**
             * Projectids
             * @default []
             */
            projectIds?: string[];
            /**
             * Partnerid
             * @description For a guest: the partner whose contact they become.
             */
            partnerId?: string | null;
        };
        /** InviteLookup */
        InviteLookup: {
            /** Token */
            token: string;
        };
        /** InviteProjectResponse */
        InviteProjectResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
        };
        /** InviteReply */
        InviteReply: {
            /**
             * Token
             * @description Required unless the caller's address is confirmed.
             */
            token?: string | null;
        };
        /** InviteResend */
        InviteResend: {
            /**
             * Sendmail
             * @description Pass false to get a new link for the share sheet without mailing it.
             * @default true
             */
            sendMail?: boolean;
        };
        /**
         * InviteResponse
         * @description A pending invite as staff see it. Whoever reads it may resend and revoke it.
         */
        InviteResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /** Email */
            email: string;
            role: components["schemas"]["Role"];
            /** Partnerid */
            partnerId: string | null;
            /** Partnername */
            partnerName: string | null;
            /** Projectids */
            projectIds: string[];
            /** Projects */
            projects: components["schemas"]["InviteProjectResponse"][];
            /** Invitername */
            inviterName: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            /** Isexpired */
            isExpired: boolean;
        };
        /** InvitedGuest */
        InvitedGuest: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Displayname */
            displayName: string;
            /** Avatarurl */
            avatarUrl: string | null;
            role: components["schemas"]["Role"];
            /**
             * Isformermember
             * @description True only if the account was deleted. The name and the avatar are then erased.
             */
            isFormerMember: boolean;
            /**
             * Otherpartners
             * @description The other invitees' partners, and those that are, were or are invited in the project.
             */
            otherPartners: components["schemas"]["InvolvedPartner"][];
            /**
             * Otherpartnernames
             * @description The names of `otherPartners`.
             */
            otherPartnerNames: string[];
        };
        /** InvolvedGuest */
        InvolvedGuest: {
            person: components["schemas"]["Person"];
            involvement: components["schemas"]["Involvement"];
        };
        /** InvolvedPartner */
        InvolvedPartner: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            involvement: components["schemas"]["Involvement"];
        };
        /**
         * Involvement
         * @enum {string}
         */
        Involvement: "current" | "invited" | "former";
        /** IssuedInviteResponse */
        IssuedInviteResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /** Email */
            email: string;
            role: components["schemas"]["Role"];
            /** Partnerid */
            partnerId: string | null;
            /** Partnername */
            partnerName: string | null;
            /** Projectids */
            projectIds: string[];
            /** Projects */
            projects: components["schemas"]["InviteProjectResponse"][];
            /** Invitername */
            inviterName: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            /** Isexpired */
            isExpired: boolean;
            /**
             * Token
             * @description Given once. Null in the answer to a repeated create: resend the invite for a new one.
             */
            token?: string | null;
            /**
             * Link
             * @description `<server address>/invite?token=<token>`. Null when `token` is.
             */
            link?: string | null;
            /** @description Null if this request did not ask for a mail. Unless it is sent, share `link`. */
            mailStatus?: components["schemas"]["MailStatus"] | null;
        };
        /** JoinRequest */
        JoinRequest: {
            /**
             * Ismuted
             * @default false
             */
            isMuted?: boolean;
            /**
             * Iscameraenabled
             * @default false
             */
            isCameraEnabled?: boolean;
            /**
             * Isspeaking
             * @default false
             */
            isSpeaking?: boolean;
            /**
             * Callid
             * Format: uuid
             */
            callId: string;
        };
        /** JoinResult */
        JoinResult: {
            /**
             * Callid
             * Format: uuid
             */
            callId: string;
            /**
             * Participantid
             * Format: uuid
             */
            participantId: string;
            /** Iceservers */
            iceServers: components["schemas"]["IceServer"][];
        };
        /** LocalReminder */
        LocalReminder: {
            /**
             * Key
             * @description Equals the key of the notification that the server creates for this reminder.
             */
            key: string;
            /**
             * Firesat
             * Format: date-time
             */
            firesAt: string;
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /**
             * Eventid
             * Format: uuid
             */
            eventId: string;
            /** Title */
            title: string;
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /** Location */
            location: string | null;
        };
        /** LocalReminders */
        LocalReminders: {
            /** Items */
            items: components["schemas"]["LocalReminder"][];
        };
        /** MailResponse */
        MailResponse: {
            mailStatus: components["schemas"]["MailStatus"];
        };
        /**
         * MailStatus
         * @enum {string}
         */
        MailStatus: "sent" | "failed" | "not_configured";
        /** MediaState */
        MediaState: {
            /**
             * Ismuted
             * @default false
             */
            isMuted?: boolean;
            /**
             * Iscameraenabled
             * @default false
             */
            isCameraEnabled?: boolean;
            /**
             * Isspeaking
             * @default false
             */
            isSpeaking?: boolean;
        };
        /** MemberResponse */
        MemberResponse: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Displayname */
            displayName: string;
            /** Avatarurl */
            avatarUrl: string | null;
            role: components["schemas"]["Role"];
            /**
             * Isformermember
             * @description True only if the account was deleted. The name and the avatar are then erased.
             */
            isFormerMember: boolean;
            /**
             * Email
             * @description Null when the caller is a guest.
             */
            email: string | null;
            /**
             * Partnernames
             * @description The partners that list this person as a contact. Empty when the caller is a guest.
             */
            partnerNames: string[];
        };
        /** MemberUpdate */
        MemberUpdate: {
            /**
             * Role
             * @enum {string}
             */
            role: "member" | "guest";
            /**
             * Projectids
             * @description The external projects that a member who becomes a guest joins. They keep nothing else.
             * @default []
             */
            projectIds?: string[];
        };
        /**
         * MessageContext
         * @description Newest first. `nextCursor` continues in `listMessages`.
         */
        MessageContext: {
            /** Items */
            items: components["schemas"]["MessageResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
            /**
             * Hasnewer
             * @description If true, the context of the first item holds the next newer messages.
             */
            hasNewer: boolean;
        };
        /** MessageCreate */
        MessageCreate: {
            /**
             * Id
             * Format: uuid
             * @description Generate it on the client to make the request safe to repeat.
             */
            id?: string;
            /**
             * Body
             * @description Plain text. It may be blank if there is an attachment.
             * @default
             */
            body?: string;
            /**
             * Attachmentids
             * @description The caller's finished, unsent uploads to this channel, in display order.
             * @default []
             */
            attachmentIds?: string[];
            /** Quotedmessageid */
            quotedMessageId?: string | null;
            /**
             * Mentioneduserids
             * @description The people that `body` names as `@Display Name`. Non-members of the channel are dropped.
             * @default []
             */
            mentionedUserIds?: string[];
        };
        /** MessageFrame */
        MessageFrame: {
            /**
             * Type
             * @enum {string}
             */
            type: "message.new" | "message.edit" | "message.delete";
            data: components["schemas"]["MessageResponse"];
        };
        /**
         * MessageResponse
         * @description The same for every reader. Only the author may edit or delete a message.
         */
        MessageResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /**
             * Channelid
             * Format: uuid
             */
            channelId: string;
            /**
             * Sequence
             * @description Orders the messages of a channel. It has gaps.
             */
            sequence: number;
            /**
             * Revision
             * @description Rises with each change. Of two copies of a message, the higher revision is the newer.
             */
            revision: number;
            /**
             * Authorid
             * Format: uuid
             */
            authorId: string;
            author: components["schemas"]["Person"];
            /**
             * Body
             * @description Plain text. Empty once the message is deleted.
             */
            body: string;
            /** Mentioneduserids */
            mentionedUserIds: string[];
            /**
             * Mentions
             * @description Highlight each `@` followed by one of these display names in `body`.
             */
            mentions: components["schemas"]["Person"][];
            /** Attachmentids */
            attachmentIds: string[];
            /** Attachments */
            attachments: components["schemas"]["Attachment"][];
            quote: components["schemas"]["Quote"] | null;
            /** Reactions */
            reactions: components["schemas"]["Reaction"][];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Editedat */
            editedAt: string | null;
            /** Deletedat */
            deletedAt: string | null;
        };
        /** MessageUpdate */
        MessageUpdate: {
            /** Body */
            body: string;
            /** Mentioneduserids */
            mentionedUserIds?: string[];
        };
        /** NamedRow */
        NamedRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
        };
        /** NoteCreate */
        NoteCreate: {
            /**
             * Id
             * Format: uuid
             * @description Generate it on the client to make the request safe to repeat.
             */
            id?: string;
            /**
             * Title
             * @default
             */
            title?: string;
            /**
             * Body
             * @default
             */
            body?: string;
            /** Projectid */
            projectId?: string | null;
            /** Eventid */
            eventId?: string | null;
            /** Callid */
            callId?: string | null;
            /**
             * Attendeeids
             * @default []
             */
            attendeeIds?: string[];
            /** @description Defaults to staff_only for staff and to shared for a guest. */
            visibility?: components["schemas"]["Visibility"] | null;
        };
        /** NoteListItem */
        NoteListItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /** Projectid */
            projectId: string | null;
            /** Projectname */
            projectName: string | null;
            /**
             * Eventid
             * @description Null, as `eventTitle` is, if the caller may not read the linked event.
             */
            eventId: string | null;
            /** Eventtitle */
            eventTitle: string | null;
            /** Title */
            title: string;
            /**
             * Excerpt
             * @description The start of the body, on one line.
             */
            excerpt: string;
            /**
             * Authorid
             * @description Null, as `author` is, if the caller may not know the author.
             */
            authorId: string | null;
            author: components["schemas"]["Person"] | null;
            visibility: components["schemas"]["Visibility"];
            /** Revision */
            revision: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Canedit */
            canEdit: boolean;
            /**
             * Canchangeaudience
             * @description Covers the project, the attendees and the visibility.
             */
            canChangeAudience: boolean;
            /** Canclearproject */
            canClearProject: boolean;
            /** Candelete */
            canDelete: boolean;
        };
        /** NoteResponse */
        NoteResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /** Projectid */
            projectId: string | null;
            /** Projectname */
            projectName: string | null;
            /**
             * Eventid
             * @description Null, as `eventTitle` is, if the caller may not read the linked event.
             */
            eventId: string | null;
            /** Eventtitle */
            eventTitle: string | null;
            /** Title */
            title: string;
            /**
             * Excerpt
             * @description The start of the body, on one line.
             */
            excerpt: string;
            /**
             * Authorid
             * @description Null, as `author` is, if the caller may not know the author.
             */
            authorId: string | null;
            author: components["schemas"]["Person"] | null;
            visibility: components["schemas"]["Visibility"];
            /** Revision */
            revision: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Canedit */
            canEdit: boolean;
            /**
             * Canchangeaudience
             * @description Covers the project, the attendees and the visibility.
             */
            canChangeAudience: boolean;
            /** Canclearproject */
            canClearProject: boolean;
            /** Candelete */
            canDelete: boolean;
            /** Body */
            body: string;
            /**
             * Callid
             * @description Null if the caller may not read the linked call.
             */
            callId: string | null;
            /**
             * Attendees
             * @description Those whom the caller may know.
             */
            attendees: components["schemas"]["Person"][];
            /** Attendeeids */
            attendeeIds: string[];
        };
        /** NoteSaveResponse */
        NoteSaveResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /** Projectid */
            projectId: string | null;
            /** Projectname */
            projectName: string | null;
            /**
             * Eventid
             * @description Null, as `eventTitle` is, if the caller may not read the linked event.
             */
            eventId: string | null;
            /** Eventtitle */
            eventTitle: string | null;
            /** Title */
            title: string;
            /**
             * Excerpt
             * @description The start of the body, on one line.
             */
            excerpt: string;
            /**
             * Authorid
             * @description Null, as `author` is, if the caller may not know the author.
             */
            authorId: string | null;
            author: components["schemas"]["Person"] | null;
            visibility: components["schemas"]["Visibility"];
            /** Revision */
            revision: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Canedit */
            canEdit: boolean;
            /**
             * Canchangeaudience
             * @description Covers the project, the attendees and the visibility.
             */
            canChangeAudience: boolean;
            /** Canclearproject */
            canClearProject: boolean;
            /** Candelete */
            canDelete: boolean;
            /** Body */
            body: string;
            /**
             * Callid
             * @description Null if the caller may not read the linked call.
             */
            callId: string | null;
            /**
             * Attendees
             * @description Those whom the caller may know.
             */
            attendees: components["schemas"]["Person"][];
            /** Attendeeids */
            attendeeIds: string[];
            /**
             * Savedrevision
             * @description The revision that this request produced, to send as the next `expectedRevision`.
             *
             *     It is below `revision` if the request is a replay and the note has been saved since.
             */
            savedRevision: number;
        };
        /** NoteUpdate */
        NoteUpdate: {
            /**
             * Expectedrevision
             * @description The revision that the edit is based on. Any other answers 409 `revision_conflict`.
             */
            expectedRevision: number;
            /** Title */
            title?: string;
            /** Body */
            body?: string;
            /**
             * Projectid
             * @description A note that staff move becomes staff_only unless `visibility` is also given.
             */
            projectId?: string | null;
            /** Eventid */
            eventId?: string | null;
            /**
             * Attendeeids
             * @description Replaces the attendees whom the caller may know.
             */
            attendeeIds?: string[];
            visibility?: components["schemas"]["Visibility"];
        };
        /**
         * NotificationAlert
         * @description The data of a `notification.new` frame.
         */
        NotificationAlert: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Key
             * @description Unique for each recipient. Show no alert whose key the device has scheduled or shown.
             */
            key: string;
            kind: components["schemas"]["NotificationKind"];
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /**
             * Sourceid
             * Format: uuid
             * @description The task, event or message that caused the notification.
             */
            sourceId: string;
            target: components["schemas"]["NotificationTarget"];
            /** Title */
            title: string;
            /** Body */
            body: string;
        };
        /** NotificationFrame */
        NotificationFrame: {
            /**
             * Type
             * @constant
             */
            type: "notification.new";
            data: components["schemas"]["NotificationAlert"];
        };
        /**
         * NotificationKind
         * @enum {string}
         */
        NotificationKind: "private_message" | "mention" | "group_message" | "task_assignment" | "task_due_today" | "event_invitation" | "event_change" | "event_reminder";
        /** NotificationReadFrame */
        NotificationReadFrame: {
            /**
             * Type
             * @constant
             */
            type: "notification.read";
            data: components["schemas"]["ApiModel"];
        };
        /** NotificationResponse */
        NotificationResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Key
             * @description Unique for each recipient. Show no alert whose key the device has scheduled or shown.
             */
            key: string;
            kind: components["schemas"]["NotificationKind"];
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /**
             * Sourceid
             * Format: uuid
             * @description The task, event or message that caused the notification.
             */
            sourceId: string;
            target: components["schemas"]["NotificationTarget"];
            /** Title */
            title: string;
            /** Body */
            body: string;
            /** @description Who caused it. Null for a scheduled notification, or if the caller may not know them. */
            actor: components["schemas"]["Person"] | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Readat */
            readAt: string | null;
            /**
             * Shouldalert
             * @description False once read, and once out of date, as the reminder of a moved or started event is.
             */
            shouldAlert: boolean;
        };
        /** NotificationSetting */
        NotificationSetting: {
            kind: components["schemas"]["NotificationKind"];
            /** Enabled */
            enabled: boolean;
        };
        /** NotificationSettingUpdate */
        NotificationSettingUpdate: {
            /** Enabled */
            enabled: boolean;
        };
        /** NotificationSettings */
        NotificationSettings: {
            /** Items */
            items: components["schemas"]["NotificationSetting"][];
        };
        /**
         * NotificationTarget
         * @description The item that a tap opens.
         */
        NotificationTarget: {
            /**
             * Type
             * @enum {string}
             */
            type: "task" | "event" | "channel";
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** OwnershipTransfer */
        OwnershipTransfer: {
            /**
             * Userid
             * Format: uuid
             * @description A member. The caller becomes a member, and pending invites of members are revoked.
             */
            userId: string;
        };
        /** Page[AuthSessionResponse] */
        Page_AuthSessionResponse_: {
            /** Items */
            items: components["schemas"]["AuthSessionResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[CallListItem] */
        Page_CallListItem_: {
            /** Items */
            items: components["schemas"]["CallListItem"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[ChannelResponse] */
        Page_ChannelResponse_: {
            /** Items */
            items: components["schemas"]["ChannelResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[CommentResponse] */
        Page_CommentResponse_: {
            /** Items */
            items: components["schemas"]["CommentResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[ContactResponse] */
        Page_ContactResponse_: {
            /** Items */
            items: components["schemas"]["ContactResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[CustomGroupResponse] */
        Page_CustomGroupResponse_: {
            /** Items */
            items: components["schemas"]["CustomGroupResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[EventAttendee] */
        Page_EventAttendee_: {
            /** Items */
            items: components["schemas"]["EventAttendee"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[EventListItem] */
        Page_EventListItem_: {
            /** Items */
            items: components["schemas"]["EventListItem"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[FileResponse] */
        Page_FileResponse_: {
            /** Items */
            items: components["schemas"]["FileResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[GroupedProject] */
        Page_GroupedProject_: {
            /** Items */
            items: components["schemas"]["GroupedProject"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[GuestViewItem] */
        Page_GuestViewItem_: {
            /** Items */
            items: components["schemas"]["GuestViewItem"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[InviteResponse] */
        Page_InviteResponse_: {
            /** Items */
            items: components["schemas"]["InviteResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[MemberResponse] */
        Page_MemberResponse_: {
            /** Items */
            items: components["schemas"]["MemberResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[MessageResponse] */
        Page_MessageResponse_: {
            /** Items */
            items: components["schemas"]["MessageResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[NoteListItem] */
        Page_NoteListItem_: {
            /** Items */
            items: components["schemas"]["NoteListItem"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[NotificationResponse] */
        Page_NotificationResponse_: {
            /** Items */
            items: components["schemas"]["NotificationResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[PartnerResponse] */
        Page_PartnerResponse_: {
            /** Items */
            items: components["schemas"]["PartnerResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[ProjectSummary] */
        Page_ProjectSummary_: {
            /** Items */
            items: components["schemas"]["ProjectSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[ReceivedInviteResponse] */
        Page_ReceivedInviteResponse_: {
            /** Items */
            items: components["schemas"]["ReceivedInviteResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[RelationshipResponse] */
        Page_RelationshipResponse_: {
            /** Items */
            items: components["schemas"]["RelationshipResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[TaskResponse] */
        Page_TaskResponse_: {
            /** Items */
            items: components["schemas"]["TaskResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[TimelineEntry] */
        Page_TimelineEntry_: {
            /** Items */
            items: components["schemas"]["TimelineEntry"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[WorkspaceResponse] */
        Page_WorkspaceResponse_: {
            /** Items */
            items: components["schemas"]["WorkspaceResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Participant */
        Participant: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Ismuted */
            isMuted: boolean;
            /** Iscameraenabled */
            isCameraEnabled: boolean;
            /** Isspeaking */
            isSpeaking: boolean;
            /** @description Null if the recipient may not know this person. */
            person: components["schemas"]["Person"] | null;
        };
        /** ParticipantList */
        ParticipantList: {
            /**
             * Participants
             * @description In the order of joining, the recipient included.
             */
            participants: components["schemas"]["Participant"][];
        };
        /** ParticipantState */
        ParticipantState: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Ismuted */
            isMuted: boolean;
            /** Iscameraenabled */
            isCameraEnabled: boolean;
            /** Isspeaking */
            isSpeaking: boolean;
        };
        /** PartnerAccess */
        PartnerAccess: {
            /** Guests */
            guests: components["schemas"]["GuestAccess"][];
            /** Invites */
            invites: components["schemas"]["PartnerInvite"][];
        };
        /** PartnerCreate */
        PartnerCreate: {
            /**
             * Id
             * Format: uuid
             * @description Generate it on the client to make the request safe to repeat.
             */
            id?: string;
            /** Name */
            name: string;
            /** Website */
            website?: string | null;
            /** Industry */
            industry?: string | null;
            /**
             * Tags
             * @default []
             */
            tags?: string[];
            /** @default active */
            status?: components["schemas"]["PartnerStatus"];
            /**
             * Notes
             * @default
             */
            notes?: string;
            /**
             * Relationshipownerid
             * @description The owner or a member.
             */
            relationshipOwnerId?: string | null;
            /** Contactintervaldays */
            contactIntervalDays?: number | null;
            /** Renewaldate */
            renewalDate?: string | null;
        };
        /** PartnerInvite */
        PartnerInvite: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
        };
        /** PartnerResponse */
        PartnerResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /** Name */
            name: string;
            /** Website */
            website: string | null;
            /** Industry */
            industry: string | null;
            /** Tags */
            tags: string[];
            status: components["schemas"]["PartnerStatus"];
            /** Notes */
            notes: string;
            /** Relationshipownerid */
            relationshipOwnerId: string | null;
            /** Contactintervaldays */
            contactIntervalDays: number | null;
            /** Renewaldate */
            renewalDate: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /**
         * PartnerStatus
         * @enum {string}
         */
        PartnerStatus: "prospect" | "active" | "inactive";
        /** PartnerUpdate */
        PartnerUpdate: {
            /** Name */
            name?: string;
            /** Website */
            website?: string | null;
            /** Industry */
            industry?: string | null;
            /** Tags */
            tags?: string[];
            status?: components["schemas"]["PartnerStatus"];
            /** Notes */
            notes?: string;
            /**
             * Relationshipownerid
             * @description The owner or a member.
             */
            relationshipOwnerId?: string | null;
            /** Contactintervaldays */
            contactIntervalDays?: number | null;
            /** Renewaldate */
            renewalDate?: string | null;
        };
        /**
         * PartnershipEndPreview
         * @description The guests who are removed from the workspace, and the invites that are revoked.
         */
        PartnershipEndPreview: {
            /** Guests */
            guests: components["schemas"]["GuestAccess"][];
            /** Invites */
            invites: components["schemas"]["PartnerInvite"][];
            /**
             * Unassignedtaskcount
             * @description The open tasks of these guests, which lose their assignee.
             */
            unassignedTaskCount: number;
        };
        /** PasswordChange */
        PasswordChange: {
            /** Currentpassword */
            currentPassword: string;
            /** Newpassword */
            newPassword: string;
        };
        /** PasswordResetCompletion */
        PasswordResetCompletion: {
            /** Token */
            token: string;
            /** Password */
            password: string;
        };
        /** PasswordResetRequest */
        PasswordResetRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** PeerOptions */
        PeerOptions: {
            /**
             * Peerid
             * Format: uuid
             */
            peerId: string;
            /**
             * Isofferer
             * @description Whether the client makes the offers of this peer connection.
             */
            isOfferer: boolean;
            /**
             * Direction
             * @enum {string}
             */
            direction: "sendrecv" | "sendonly" | "recvonly";
            /**
             * Isvideorequested
             * @description Whether to send the camera's track, until `call.send_video` changes it.
             */
            isVideoRequested: boolean;
        };
        /** PeerReference */
        PeerReference: {
            /**
             * Peerid
             * Format: uuid
             */
            peerId: string;
        };
        /**
         * Person
         * @description A person as they appear inside another row. Every field is safe to show to a guest.
         */
        Person: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Displayname */
            displayName: string;
            /** Avatarurl */
            avatarUrl: string | null;
            role: components["schemas"]["Role"];
            /**
             * Isformermember
             * @description True only if the account was deleted. The name and the avatar are then erased.
             */
            isFormerMember: boolean;
        };
        /** PersonalDashboard */
        PersonalDashboard: {
            /**
             * Assignedtaskcount
             * @description Every task assigned to the caller, in any status.
             */
            assignedTaskCount: number;
            /** Opentaskcount */
            openTaskCount: number;
            /** Overduetaskcount */
            overdueTaskCount: number;
            /** Upcomingeventcount */
            upcomingEventCount: number;
            /**
             * Completedbyweek
             * @description Eight weeks that start on Monday. The last is the current week.
             */
            completedByWeek: components["schemas"]["WeekBucket"][];
        };
        /** PingFrame */
        PingFrame: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "ping";
        };
        /** PongFrame */
        PongFrame: {
            /**
             * Type
             * @constant
             */
            type: "pong";
            /** Data */
            data: null;
        };
        /** ProjectCreate */
        ProjectCreate: {
            /**
             * Id
             * Format: uuid
             * @description Generate it on the client to make the request safe to repeat.
             */
            id?: string;
            /** Name */
            name: string;
            type: components["schemas"]["ProjectType"];
            /**
             * Description
             * @default
             */
            description?: string;
            /**
             * Partnerids
             * @default []
             */
            partnerIds?: string[];
            /**
             * Keywords
             * @default []
             */
            keywords?: string[];
            /** Customgroupid */
            customGroupId?: string | null;
        };
        /** ProjectDashboard */
        ProjectDashboard: {
            taskCountByStatus: components["schemas"]["TaskCountByStatus"];
            /**
             * Completionpercent
             * @description Null when the project has no tasks.
             */
            completionPercent: number | null;
            /** Overduetaskcount */
            overdueTaskCount: number;
            /** Filecount */
            fileCount: number;
            /**
             * Upcomingevents
             * @description The next three that have not ended.
             */
            upcomingEvents: components["schemas"]["EventSummary"][];
        };
        /** ProjectDelete */
        ProjectDelete: {
            /** Confirmationname */
            confirmationName: string;
        };
        /** ProjectGroup */
        ProjectGroup: {
            /**
             * Key
             * @description The lower-case keyword, partner id or custom group id. Null for projects that have none.
             */
            key: string | null;
            /** Name */
            name: string | null;
            /** Projectcount */
            projectCount: number;
        };
        /**
         * ProjectGrouping
         * @enum {string}
         */
        ProjectGrouping: "keyword" | "partner" | "custom_group";
        /** ProjectGuestPreview */
        ProjectGuestPreview: {
            /**
             * Projectid
             * Format: uuid
             */
            projectId: string;
            /** Projectname */
            projectName: string;
            history: components["schemas"]["SharedHistory"];
            /**
             * Otherpartners
             * @description Partners that are, were or are invited to be there, by a link or through a contact.
             */
            otherPartners: components["schemas"]["InvolvedPartner"][];
            /**
             * Otherguests
             * @description Current and former guests, including those who are no partner's contact.
             */
            otherGuests: components["schemas"]["InvolvedGuest"][];
        };
        /** ProjectPartnerResponse */
        ProjectPartnerResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
        };
        /**
         * ProjectResponse
         * @description A guest gets no keywords, custom group or partners.
         */
        ProjectResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /**
             * Channelid
             * Format: uuid
             */
            channelId: string;
            /** Name */
            name: string;
            /** Description */
            description: string;
            type: components["schemas"]["ProjectType"];
            /** Keywords */
            keywords: string[];
            /** Customgroupid */
            customGroupId: string | null;
            /** Partnerids */
            partnerIds: string[];
            /** Partners */
            partners: components["schemas"]["ProjectPartnerResponse"][];
            /** Archived */
            archived: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Ismember
             * @description Whether the caller is on the roster.
             */
            isMember: boolean;
            /**
             * Canedit
             * @description Whether the caller may change the fields and the roster.
             */
            canEdit: boolean;
            /**
             * Canmanage
             * @description Whether the caller may archive, restore and delete it.
             */
            canManage: boolean;
        };
        /**
         * ProjectSummary
         * @description A row of a project list. Figures count only the tasks that the caller may read.
         */
        ProjectSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /**
             * Channelid
             * Format: uuid
             */
            channelId: string;
            /** Name */
            name: string;
            /** Description */
            description: string;
            type: components["schemas"]["ProjectType"];
            /** Keywords */
            keywords: string[];
            /** Customgroupid */
            customGroupId: string | null;
            /** Partnerids */
            partnerIds: string[];
            /** Partners */
            partners: components["schemas"]["ProjectPartnerResponse"][];
            /** Archived */
            archived: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Ismember
             * @description Whether the caller is on the roster.
             */
            isMember: boolean;
            /**
             * Canedit
             * @description Whether the caller may change the fields and the roster.
             */
            canEdit: boolean;
            /**
             * Canmanage
             * @description Whether the caller may archive, restore and delete it.
             */
            canManage: boolean;
            /** Completionpercent */
            completionPercent: number | null;
            /** Overduetaskcount */
            overdueTaskCount: number;
            /** Membercount */
            memberCount: number;
            /**
             * Members
             * @description The first three, by name.
             */
            members: components["schemas"]["Person"][];
        };
        /**
         * ProjectType
         * @enum {string}
         */
        ProjectType: "internal" | "external";
        /** ProjectUpdate */
        ProjectUpdate: {
            /** Name */
            name?: string;
            type?: components["schemas"]["ProjectType"];
            /** Description */
            description?: string;
            /** Partnerids */
            partnerIds?: string[];
            /** Keywords */
            keywords?: string[];
            /** Customgroupid */
            customGroupId?: string | null;
            /** Archived */
            archived?: boolean;
        };
        /** Quote */
        Quote: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Sequence */
            sequence: number;
            author: components["schemas"]["Person"];
            /**
             * Body
             * @description The first 200 characters. Empty once the quoted message is deleted.
             */
            body: string;
            /** Attachmentcount */
            attachmentCount: number;
            /** Isdeleted */
            isDeleted: boolean;
        };
        /** Reaction */
        Reaction: {
            /** Emoji */
            emoji: string;
            /** Userids */
            userIds: string[];
        };
        /** ReadFrame */
        ReadFrame: {
            /**
             * Type
             * @constant
             */
            type: "read";
            data: components["schemas"]["ReadState"];
        };
        /** ReadState */
        ReadState: {
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /**
             * Channelid
             * Format: uuid
             */
            channelId: string;
            /** Lastreadsequence */
            lastReadSequence: number;
            /** Unreadcount */
            unreadCount: number;
        };
        /** ReadStateUpdate */
        ReadStateUpdate: {
            /**
             * Messageid
             * Format: uuid
             */
            messageId: string;
        };
        /** ReadyFrame */
        ReadyFrame: {
            /**
             * Type
             * @constant
             */
            type: "ready";
            data: components["schemas"]["ReadyState"];
        };
        /** ReadyState */
        ReadyState: {
            /**
             * Workspaces
             * @description The caller's workspaces. A cached workspace that is missing here is no longer readable.
             */
            workspaces: components["schemas"]["AccessChange"][];
        };
        /**
         * ReceivedInviteResponse
         * @description An invite as its recipient sees it. It names no project and no partner.
         */
        ReceivedInviteResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /** Workspacename */
            workspaceName: string;
            /** Invitername */
            inviterName: string;
            /** Email */
            email: string;
            role: components["schemas"]["Role"];
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
        };
        /** RelationshipResponse */
        RelationshipResponse: {
            partner: components["schemas"]["PartnerResponse"];
            relationshipOwner: components["schemas"]["Person"] | null;
            /**
             * Lastcontactat
             * @description The latest contact log, shared meeting, or message of its guests in a project's channel.
             */
            lastContactAt: string | null;
            /** Staffassignedtaskcount */
            staffAssignedTaskCount: number;
            /** Staffassignedoverduecount */
            staffAssignedOverdueCount: number;
            /** Guestassignedtaskcount */
            guestAssignedTaskCount: number;
            /** Guestassignedoverduecount */
            guestAssignedOverdueCount: number;
            /**
             * Alertreasons
             * @description Empty unless the partner needs attention.
             */
            alertReasons: components["schemas"]["AlertReason"][];
            /** Canendpartnership */
            canEndPartnership: boolean;
        };
        /** RemoteDescription */
        RemoteDescription: {
            /**
             * Peerid
             * Format: uuid
             */
            peerId: string;
            /**
             * Type
             * @enum {string}
             */
            type: "offer" | "answer";
            /** Sdp */
            sdp: string;
            /**
             * Participantidsbymid
             * @description Whose media each m-line carries.
             */
            participantIdsByMid: {
                [key: string]: string;
            };
        };
        /**
         * ResultType
         * @enum {string}
         */
        ResultType: "partner" | "contact" | "project" | "task" | "note" | "file" | "event" | "message";
        /**
         * Role
         * @enum {string}
         */
        Role: "owner" | "member" | "guest";
        /**
         * RowStatus
         * @enum {string}
         */
        RowStatus: "new" | "duplicate" | "invalid";
        /**
         * Rsvp
         * @enum {string}
         */
        Rsvp: "none" | "yes" | "no" | "maybe";
        /** SearchPage */
        SearchPage: {
            /** Items */
            items: components["schemas"]["SearchResult"][];
            /** Nextcursor */
            nextCursor: string | null;
            /**
             * Truncatedtypes
             * @description The types that have more results.
             */
            truncatedTypes: components["schemas"]["ResultType"][];
        };
        /** SearchResult */
        SearchResult: {
            type: components["schemas"]["ResultType"];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Title
             * @description For a message, its author's name.
             */
            title: string;
            /**
             * Excerpt
             * @description The text around the match in the row's body or details, or the start of that text.
             */
            excerpt: string;
            /**
             * Parentid
             * @description A contact's partner, a message's channel, or an item's project.
             */
            parentId: string | null;
            /**
             * Parentname
             * @description Null for a private channel.
             */
            parentName: string | null;
            /**
             * Occurredat
             * Format: date-time
             * @description An event's start, a note's last change, or the row's creation.
             */
            occurredAt: string;
        };
        /** ServerFrame */
        ServerFrame: components["schemas"]["ReadyFrame"] | components["schemas"]["PongFrame"] | components["schemas"]["ErrorFrame"] | components["schemas"]["MessageFrame"] | components["schemas"]["ReadFrame"] | components["schemas"]["TypingFrame"] | components["schemas"]["EntityChangedFrame"] | components["schemas"]["AccessChangedFrame"] | components["schemas"]["NotificationFrame"] | components["schemas"]["NotificationReadFrame"] | components["schemas"]["CallChangeFrame"] | components["schemas"]["CallJoinedFrame"] | components["schemas"]["CallParticipantsFrame"] | components["schemas"]["CallStateFrame"] | components["schemas"]["CallPeerOpenFrame"] | components["schemas"]["CallPeerCloseFrame"] | components["schemas"]["CallDescriptionFrame"] | components["schemas"]["CallCandidateFrame"] | components["schemas"]["CallSendVideoFrame"] | components["schemas"]["CallErrorFrame"];
        /** ServerResponse */
        ServerResponse: {
            signupMode: components["schemas"]["SignupMode"];
            /**
             * Ismailconfigured
             * @description If false, the server sends no invites, confirmation codes or reset links.
             */
            isMailConfigured: boolean;
        };
        /** SessionDescription */
        SessionDescription: {
            /**
             * Peerid
             * Format: uuid
             */
            peerId: string;
            /**
             * Type
             * @enum {string}
             */
            type: "offer" | "answer";
            /** Sdp */
            sdp: string;
        };
        /**
         * SharedHistory
         * @description The existing items that a new guest would read.
         */
        SharedHistory: {
            /** Taskcount */
            taskCount: number;
            /**
             * Filecount
             * @description Shared uploads, and the attachments of the project's channel.
             */
            fileCount: number;
            /** Eventcount */
            eventCount: number;
            /** Notecount */
            noteCount: number;
            /** Messagecount */
            messageCount: number;
        };
        /** SignInRequest */
        SignInRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
            /** Devicename */
            deviceName?: string | null;
        };
        /** SignUpRequest */
        SignUpRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
            /** Displayname */
            displayName: string;
            /** Devicename */
            deviceName?: string | null;
            /**
             * Invitetoken
             * @description Required if `signupMode` is invite_only. Signing up does not accept the invite.
             */
            inviteToken?: string | null;
        };
        /**
         * SignupMode
         * @enum {string}
         */
        SignupMode: "open" | "invite_only";
        /**
         * TaskCountByStatus
         * @description The keys are the values of a task's `status`.
         */
        TaskCountByStatus: {
            /** Todo */
            todo: number;
            /** In Progress */
            in_progress: number;
            /** Done */
            done: number;
        };
        /** TaskCreate */
        TaskCreate: {
            /**
             * Id
             * Format: uuid
             * @description Generate it on the client to make the request safe to repeat.
             */
            id?: string;
            /** Title */
            title: string;
            /**
             * Description
             * @default
             */
            description?: string;
            /** Assigneeid */
            assigneeId?: string | null;
            /** Duedate */
            dueDate?: string | null;
            /** @default normal */
            priority?: components["schemas"]["TaskPriority"];
            /** @default todo */
            status?: components["schemas"]["TaskStatus"];
            /** @description Defaults to shared in an external project and to staff_only in an internal one. */
            visibility?: components["schemas"]["Visibility"] | null;
            /**
             * Completedat
             * @description When the task was completed, if `status` is done. Defaults to, and is capped at, now.
             */
            completedAt?: string | null;
            /**
             * Sourcenoteid
             * @description If the project's guests cannot read this note, `visibility` defaults to staff_only.
             */
            sourceNoteId?: string | null;
            /**
             * Sourcemessageid
             * @description Unless this message is in the project's channel, `visibility` defaults to staff_only.
             */
            sourceMessageId?: string | null;
        };
        /**
         * TaskPriority
         * @enum {string}
         */
        TaskPriority: "low" | "normal" | "high";
        /** TaskResponse */
        TaskResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /**
             * Projectid
             * Format: uuid
             */
            projectId: string;
            /** Projectname */
            projectName: string;
            /** Title */
            title: string;
            /** Description */
            description: string;
            /** Assigneeid */
            assigneeId: string | null;
            /** @description Null if the task is unassigned, or the caller may no longer know the assignee. */
            assignee: components["schemas"]["Person"] | null;
            /**
             * Creatorid
             * Format: uuid
             */
            creatorId: string;
            /** Duedate */
            dueDate: string | null;
            priority: components["schemas"]["TaskPriority"];
            status: components["schemas"]["TaskStatus"];
            visibility: components["schemas"]["Visibility"];
            /** Completedat */
            completedAt: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Sourcenoteid
             * @description The note that the task was made from, if the caller may read it.
             */
            sourceNoteId: string | null;
            /**
             * Sourcemessageid
             * @description The message that the task was made from, if it is not deleted and the caller may read it.
             */
            sourceMessageId: string | null;
            /**
             * Sourcechannelid
             * @description The channel of `sourceMessageId`.
             */
            sourceChannelId: string | null;
            /**
             * Commentcount
             * @description The comments that the caller may read.
             */
            commentCount: number;
            /** Canedit */
            canEdit: boolean;
            /** Canchangestatus */
            canChangeStatus: boolean;
            /** Candelete */
            canDelete: boolean;
        };
        /**
         * TaskStatus
         * @description Lists sort by this order.
         * @enum {string}
         */
        TaskStatus: "todo" | "in_progress" | "done";
        /** TaskUpdate */
        TaskUpdate: {
            /**
             * Projectid
             * Format: uuid
             * @description A task that staff move becomes staff_only unless `visibility` is also given.
             */
            projectId?: string;
            /** Title */
            title?: string;
            /** Description */
            description?: string;
            /** Assigneeid */
            assigneeId?: string | null;
            /** Duedate */
            dueDate?: string | null;
            priority?: components["schemas"]["TaskPriority"];
            status?: components["schemas"]["TaskStatus"];
            visibility?: components["schemas"]["Visibility"];
            /**
             * Completedat
             * @description When the task was completed, if `status` becomes done. Defaults to, and is capped at, now.
             */
            completedAt?: string | null;
        };
        /** TimelineEntry */
        TimelineEntry: {
            kind: components["schemas"]["TimelineKind"];
            /**
             * Id
             * Format: uuid
             * @description The id of the item to open. For guest_joined it only identifies the entry.
             */
            id: string;
            /**
             * Occurredat
             * Format: date-time
             */
            occurredAt: string;
            /**
             * Title
             * @description The item's title, or a contact log's summary. Empty for guest_joined.
             */
            title: string;
            /** @description The author, uploader, organizer, assignee, or the guest who joined. */
            person: components["schemas"]["Person"] | null;
            /** Projectid */
            projectId: string | null;
            /** Projectname */
            projectName: string | null;
            contactLogKind: components["schemas"]["ContactLogKind"] | null;
            /**
             * Candelete
             * @description True for a contact log that the caller may delete.
             */
            canDelete: boolean;
        };
        /**
         * TimelineKind
         * @enum {string}
         */
        TimelineKind: "contact_log" | "task_completed" | "file" | "event" | "note" | "guest_joined";
        /** TypingFrame */
        TypingFrame: {
            /**
             * Type
             * @constant
             */
            type: "typing";
            data: components["schemas"]["TypingIndicator"];
        };
        /** TypingIndicator */
        TypingIndicator: {
            /**
             * Workspaceid
             * Format: uuid
             */
            workspaceId: string;
            /**
             * Channelid
             * Format: uuid
             */
            channelId: string;
            person: components["schemas"]["Person"];
        };
        /** TypingRequest */
        TypingRequest: {
            /**
             * Channelid
             * Format: uuid
             */
            channelId: string;
        };
        /** TypingRequestFrame */
        TypingRequestFrame: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "typing";
            data: components["schemas"]["TypingRequest"];
        };
        /** UnreadNotificationCount */
        UnreadNotificationCount: {
            /**
             * Unreadcount
             * @description Counting stops at 100.
             */
            unreadCount: number;
        };
        /** UnreadSummary */
        UnreadSummary: {
            /**
             * Unreadcount
             * @description The sum over the caller's unmuted channels.
             */
            unreadCount: number;
        };
        /** ValidationError */
        ValidationError: {
            /** Location */
            loc: (string | number)[];
            /** Message */
            msg: string;
            /** Error Type */
            type: string;
            /** Input */
            input?: unknown;
            /** Context */
            ctx?: Record<string, never>;
        };
        /** VideoRequest */
        VideoRequest: {
            /**
             * Peerid
             * Format: uuid
             */
            peerId: string;
            /** Isvideorequested */
            isVideoRequested: boolean;
        };
        /** VideoSubscription */
        VideoSubscription: {
            /**
             * Participantids
             * @description Replaces the previous subscription.
             */
            participantIds: string[];
        };
        /**
         * Visibility
         * @description Who reads an item of a project: its guests as well, or staff alone.
         * @enum {string}
         */
        Visibility: "shared" | "staff_only";
        /** WeekBucket */
        WeekBucket: {
            /**
             * Weekstart
             * Format: date
             */
            weekStart: string;
            /** Taskcount */
            taskCount: number;
        };
        /** WorkspaceCreate */
        WorkspaceCreate: {
            /**
             * Id
             * Format: uuid
             * @description Generate it on the client to make the request safe to repeat.
             */
            id?: string;
            /** Name */
            name: string;
        };
        /** WorkspaceDelete */
        WorkspaceDelete: {
            /** Confirmationname */
            confirmationName: string;
        };
        /** WorkspaceResponse */
        WorkspaceResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** @description The caller's role. */
            role: components["schemas"]["Role"];
            /**
             * Accessrevision
             * @description Rises when the caller loses access to rows of this workspace.
             */
            accessRevision: number;
        };
        /** WorkspaceUpdate */
        WorkspaceUpdate: {
            /** Name */
            name?: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    checkLiveness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    checkReadiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listMessages: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_MessageResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sendMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MessageCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listMessageChanges: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                /** @description The newest message that the client has. Omit it if the channel was empty. */
                afterMessageId?: string | null;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_MessageResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateMessage: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MessageUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    addReaction: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                emoji: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    removeReaction: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                emoji: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listChannels: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ChannelResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createChannel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChannelCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChannelDetailResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getUnreadSummary: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnreadSummary"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getChannel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChannelDetailResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteChannel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateChannel: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChannelUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChannelDetailResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateReadState: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReadStateUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReadState"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listChannelMembers: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                /** @description Matches part of the display name. */
                query?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_MemberResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getChannelAccessPreview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChannelAccessPreview"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    addChannelMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    removeChannelMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listAssignedTasks: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                filter?: components["schemas"]["AssignedTaskFilter"];
                dueFrom?: string | null;
                /** @description Inclusive, as `dueFrom` is. */
                dueTo?: string | null;
                timeZone?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_TaskResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listProjectTasks: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                status?: components["schemas"]["TaskStatus"] | null;
                overdue?: boolean;
                timeZone?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_TaskResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createTask: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TaskCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getTask: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteTask: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateTask: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TaskUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPersonalDashboard: {
        parameters: {
            query?: {
                /** @description The device's IANA time zone, which defines today and the weeks. */
                timeZone?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PersonalDashboard"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getProjectDashboard: {
        parameters: {
            query?: {
                /** @description The device's IANA time zone, which defines today and the weeks. */
                timeZone?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProjectDashboard"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listProjects: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                /** @description Matches part of the name and, for staff, of a keyword or a partner's name. */
                query?: string;
                archived?: boolean;
                type?: components["schemas"]["ProjectType"] | null;
                partnerId?: string | null;
                /** @description Decides which tasks are overdue. */
                timeZone?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ProjectSummary_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createProject: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProjectCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProjectResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listGroupedProjects: {
        parameters: {
            query: {
                cursor?: string | null;
                limit?: number;
                /** @description Matches part of the name and, for staff, of a keyword or a partner's name. */
                query?: string;
                archived?: boolean;
                type?: components["schemas"]["ProjectType"] | null;
                partnerId?: string | null;
                /** @description Decides which tasks are overdue. */
                timeZone?: string;
                groupBy: components["schemas"]["ProjectGrouping"];
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_GroupedProject_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getProject: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProjectResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteProject: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProjectDelete"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateProject: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProjectUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProjectResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listProjectMembers: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                /** @description Matches part of the display name. */
                query?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_MemberResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    addProjectMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    removeProjectMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listNotifications: {
        parameters: {
            query?: {
                /** @description Defaults to all of the caller's workspaces. */
                workspaceId?: string | null;
                cursor?: string | null;
                limit?: number;
                unread?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_NotificationResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    countUnreadNotifications: {
        parameters: {
            query?: {
                /** @description Defaults to all of the caller's workspaces. */
                workspaceId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnreadNotificationCount"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    markAllNotificationsRead: {
        parameters: {
            query?: {
                /** @description Defaults to all of the caller's workspaces. */
                workspaceId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    markNotificationRead: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getNotificationSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationSettings"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateNotificationSetting: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                kind: components["schemas"]["NotificationKind"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NotificationSettingUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationSettings"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    saveDeviceToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeviceTokenUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listEvents: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                /** @description Lists the events that end after this instant. */
                from?: string | null;
                /** @description Lists the events that start before this instant. */
                to?: string | null;
                projectId?: string | null;
                /** @description Lists the latest start first. */
                descending?: boolean;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_EventListItem_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EventCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EventResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    countEventsByDay: {
        parameters: {
            query: {
                firstDay: string;
                dayCount: number;
                timeZone?: string;
                projectId?: string | null;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EventDays"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listUpcomingEvents: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_EventListItem_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    previewEventInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InvitationPreviewRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitationPreview"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EventResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateEvent: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EventUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EventResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listEventAttendees: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_EventAttendee_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    followEvent: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["EventFollow"] | null;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EventResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unfollowEvent: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listLocalReminders: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LocalReminders"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listNotes: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                projectId?: string | null;
                eventId?: string | null;
                /** @description Lists only the notes that have the caller as author or attendee. */
                mine?: boolean;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_NoteListItem_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createNote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NoteCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NoteSaveResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getNote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NoteResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteNote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateNote: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NoteUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NoteSaveResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listNoteTasks: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_TaskResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listChannelCalls: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_CallListItem_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    startChannelCall: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CallCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CallResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listEventCalls: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_CallListItem_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    startEventCall: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CallCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CallResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getCall: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CallResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listProjectFiles: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_FileResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createFile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FileCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FileResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    uploadFileContent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FileResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    downloadFile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteFile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateFile: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FileUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FileResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getFileMetadata: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FileResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    downloadThumbnail: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    uploadThumbnail: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FileResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    uploadAvatar: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteAvatar: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    downloadAvatar: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listMembers: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                /** @description Matches part of the display name. */
                query?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_MemberResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemberResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    removeMember: {
        parameters: {
            query?: {
                successorId?: string | null;
            };
            header?: never;
            path: {
                userId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateMember: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                userId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MemberUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemberResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listPartners: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                /** @description Matches part of the name, industry or a tag. */
                query?: string;
                status?: components["schemas"]["PartnerStatus"] | null;
                /** @description Keeps the partners that `listPartnerAlerts` lists. */
                needsAttention?: boolean;
                timeZone?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_PartnerResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createPartner: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PartnerCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PartnerResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPartner: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PartnerResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deletePartner: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updatePartner: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PartnerUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PartnerResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listContacts: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ContactResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createContact: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ContactCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ContactResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteContact: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateContact: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ContactUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ContactResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listComments: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_CommentResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createComment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CommentCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CommentResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteComment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateComment: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CommentUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CommentResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listPartnerAlerts: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                query?: string;
                timeZone?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_RelationshipResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getRelationship: {
        parameters: {
            query?: {
                timeZone?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RelationshipResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listPartnerTasks: {
        parameters: {
            query: {
                cursor?: string | null;
                limit?: number;
                assignedTo: components["schemas"]["AssigneeKind"];
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_TaskResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listTimeline: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_TimelineEntry_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createContactLog: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ContactLogCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ContactLogResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteContactLog: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPartnerAccess: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PartnerAccess"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listGuestView: {
        parameters: {
            query: {
                cursor?: string | null;
                limit?: number;
                type: "task" | "file" | "event" | "note" | "message";
            };
            header?: never;
            path: {
                id: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_GuestViewItem_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    previewPartnershipEnd: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PartnershipEndPreview"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    endPartnership: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    previewHandover: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HandoverPreview"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    searchWorkspace: {
        parameters: {
            query?: {
                cursor?: string | null;
                /** @description For each type. */
                limit?: number;
                query?: string;
                /** @description Lists one type, in pages. `cursor` needs it. */
                type?: components["schemas"]["ResultType"] | null;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SearchPage"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getMessageContext: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageContext"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    previewPartnerImport: {
        parameters: {
            query?: {
                /** @description One field for each of the preview's `columns`. Omit it to match them by header. */
                columns?: components["schemas"]["ImportField"][];
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportPreview"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    confirmPartnerImport: {
        parameters: {
            query?: {
                /** @description One field for each of the preview's `columns`. Omit it to match them by header. */
                columns?: components["schemas"]["ImportField"][];
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportSummary"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    exportPartners: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    exportWorkspace: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listCustomGroups: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_CustomGroupResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createCustomGroup: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CustomGroupCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CustomGroupResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getCustomGroup: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CustomGroupResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteCustomGroup: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateCustomGroup: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CustomGroupUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CustomGroupResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listWorkspaces: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_WorkspaceResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createWorkspace: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["WorkspaceCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WorkspaceResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getWorkspace: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WorkspaceResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteWorkspace: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["WorkspaceDelete"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateWorkspace: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["WorkspaceUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WorkspaceResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    transferOwnership: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OwnershipTransfer"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WorkspaceResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getServer: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ServerResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    signUp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignUpRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    signIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    requestPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    resetPassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetCompletion"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountDelete"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateAccount: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    changePassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordChange"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    requestEmailConfirmation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MailResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    confirmEmail: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailConfirmationCompletion"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listAuthSessions: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_AuthSessionResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    revokeAuthSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listInvites: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                partnerId?: string | null;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_InviteResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InviteCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IssuedInviteResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getGuestPreview: {
        parameters: {
            query: {
                projectIds: string[];
                /** @description The person to add. They and their partners are left out of the answer. */
                userId?: string | null;
                /** @description The partner of the contact to invite, which is left out of the answer. */
                partnerId?: string | null;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuestPreview"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    resendInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["InviteResend"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IssuedInviteResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    revokeInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listReceivedInvites: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ReceivedInviteResponse_"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    lookUpInvite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InviteLookup"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReceivedInviteResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    acceptInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["InviteReply"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WorkspaceResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    declineInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["InviteReply"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createFeedback: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FeedbackCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FeedbackResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    exchangeFrames: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClientFrame"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ServerFrame"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
        };
    };
}
