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
        delete?: never;
        options?: never;
        head?: never;
        /** Update Account */
        patch: operations["updateAccount"];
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
        delete?: never;
        options?: never;
        head?: never;
        /** Update Workspace */
        patch: operations["updateWorkspace"];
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
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** AccountResponse */
        AccountResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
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
         * AssignedTaskFilter
         * @enum {string}
         */
        AssignedTaskFilter: "open" | "overdue" | "completed_this_week";
        /** AuthResponse */
        AuthResponse: {
            /** Token */
            token: string;
            user: components["schemas"]["AccountResponse"];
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
        /** GroupedProject */
        GroupedProject: {
            group: components["schemas"]["ProjectGroup"];
            project: components["schemas"]["ProjectSummary"];
        };
        /** HealthResponse */
        HealthResponse: {
            /**
             * Status
             * @constant
             */
            status: "ok";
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
        /** Page[GroupedProject] */
        Page_GroupedProject_: {
            /** Items */
            items: components["schemas"]["GroupedProject"][];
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
        /** Page[TaskResponse] */
        Page_TaskResponse_: {
            /** Items */
            items: components["schemas"]["TaskResponse"][];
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
        /**
         * Role
         * @enum {string}
         */
        Role: "owner" | "member" | "guest";
        /** SignInRequest */
        SignInRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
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
        };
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
    listPartners: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                /** @description Matches part of the name, industry or a tag. */
                query?: string;
                status?: components["schemas"]["PartnerStatus"] | null;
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
}
