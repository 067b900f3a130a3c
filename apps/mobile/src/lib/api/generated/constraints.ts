// Generated from apps/server/openapi.json by `npm run generate`.

export const fieldConstraints = {
  "AccountDelete": {
    "password": {
      "minLength": 1,
      "maxLength": 256
    }
  },
  "AccountUpdate": {
    "displayName": {
      "minLength": 1,
      "maxLength": 120
    }
  },
  "ChannelCreate": {
    "name": {
      "minLength": 1,
      "maxLength": 120,
      "isNullable": true
    },
    "memberIds": {
      "maxItems": 1000
    }
  },
  "ChannelUpdate": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    }
  },
  "CommentCreate": {
    "body": {
      "minLength": 1,
      "maxLength": 4000
    },
    "mentionedUserIds": {
      "maxItems": 1000
    }
  },
  "CommentUpdate": {
    "body": {
      "minLength": 1,
      "maxLength": 4000
    },
    "mentionedUserIds": {
      "maxItems": 1000
    }
  },
  "ContactCreate": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "email": {
      "format": "email"
    },
    "role": {
      "minLength": 1,
      "maxLength": 120,
      "isNullable": true
    },
    "phone": {
      "minLength": 1,
      "maxLength": 40,
      "isNullable": true
    }
  },
  "ContactLogCreate": {
    "summary": {
      "maxLength": 10000
    }
  },
  "ContactUpdate": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "email": {
      "format": "email"
    },
    "role": {
      "minLength": 1,
      "maxLength": 120,
      "isNullable": true
    },
    "phone": {
      "minLength": 1,
      "maxLength": 40,
      "isNullable": true
    }
  },
  "CustomGroupCreate": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    }
  },
  "CustomGroupUpdate": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    }
  },
  "DeviceTokenUpdate": {
    "token": {
      "maxLength": 1024,
      "isNullable": true
    },
    "timeZone": {
      "maxLength": 64
    }
  },
  "EventCreate": {
    "title": {
      "minLength": 1,
      "maxLength": 120
    },
    "inviteeIds": {
      "maxItems": 1000
    },
    "location": {
      "maxLength": 2000,
      "isNullable": true
    }
  },
  "EventUpdate": {
    "title": {
      "minLength": 1,
      "maxLength": 120
    },
    "inviteeIds": {
      "maxItems": 1000
    },
    "location": {
      "maxLength": 2000,
      "isNullable": true
    }
  },
  "FeedbackCreate": {
    "body": {
      "minLength": 1,
      "maxLength": 2000
    }
  },
  "FileCreate": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    }
  },
  "FileUpdate": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    }
  },
  "InvitationPreviewRequest": {
    "inviteeIds": {
      "maxItems": 1000
    }
  },
  "InviteCreate": {
    "email": {
      "format": "email"
    },
    "projectIds": {
      "maxItems": 1000
    }
  },
  "InviteLookup": {
    "token": {
      "minLength": 1,
      "maxLength": 256
    }
  },
  "InviteReply": {
    "token": {
      "minLength": 1,
      "maxLength": 256,
      "isNullable": true
    }
  },
  "MemberUpdate": {
    "projectIds": {
      "maxItems": 1000
    }
  },
  "MessageCreate": {
    "body": {
      "maxLength": 4000
    },
    "attachmentIds": {
      "maxItems": 10
    },
    "mentionedUserIds": {
      "maxItems": 1000
    }
  },
  "MessageUpdate": {
    "body": {
      "maxLength": 4000
    },
    "mentionedUserIds": {
      "maxItems": 1000
    }
  },
  "NoteCreate": {
    "title": {
      "maxLength": 120
    },
    "body": {
      "maxLength": 100000
    },
    "attendeeIds": {
      "maxItems": 1000
    }
  },
  "NoteUpdate": {
    "title": {
      "maxLength": 120
    },
    "body": {
      "maxLength": 100000
    },
    "attendeeIds": {
      "maxItems": 1000
    }
  },
  "PartnerCreate": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "website": {
      "maxLength": 2000,
      "isNullable": true
    },
    "industry": {
      "minLength": 1,
      "maxLength": 120,
      "isNullable": true
    },
    "tags": {
      "maxItems": 50,
      "items": {
        "minLength": 1,
        "maxLength": 120
      }
    },
    "notes": {
      "maxLength": 10000
    }
  },
  "PartnerUpdate": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "website": {
      "maxLength": 2000,
      "isNullable": true
    },
    "industry": {
      "minLength": 1,
      "maxLength": 120,
      "isNullable": true
    },
    "tags": {
      "maxItems": 50,
      "items": {
        "minLength": 1,
        "maxLength": 120
      }
    },
    "notes": {
      "maxLength": 10000
    }
  },
  "PasswordChange": {
    "currentPassword": {
      "minLength": 1,
      "maxLength": 256
    },
    "newPassword": {
      "minLength": 8,
      "maxLength": 256
    }
  },
  "PasswordResetCompletion": {
    "token": {
      "minLength": 1,
      "maxLength": 256
    },
    "password": {
      "minLength": 8,
      "maxLength": 256
    }
  },
  "PasswordResetRequest": {
    "email": {
      "format": "email"
    }
  },
  "ProjectCreate": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "description": {
      "maxLength": 10000
    },
    "partnerIds": {
      "maxItems": 1000
    },
    "keywords": {
      "maxItems": 50,
      "items": {
        "minLength": 1,
        "maxLength": 120
      }
    }
  },
  "ProjectDelete": {
    "confirmationName": {
      "minLength": 1,
      "maxLength": 120
    }
  },
  "ProjectUpdate": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "description": {
      "maxLength": 10000
    },
    "partnerIds": {
      "maxItems": 1000
    },
    "keywords": {
      "maxItems": 50,
      "items": {
        "minLength": 1,
        "maxLength": 120
      }
    }
  },
  "SignInRequest": {
    "email": {
      "format": "email"
    },
    "password": {
      "minLength": 1,
      "maxLength": 256
    },
    "deviceName": {
      "minLength": 1,
      "maxLength": 120,
      "isNullable": true
    }
  },
  "SignUpRequest": {
    "email": {
      "format": "email"
    },
    "password": {
      "minLength": 8,
      "maxLength": 256
    },
    "displayName": {
      "minLength": 1,
      "maxLength": 120
    },
    "deviceName": {
      "minLength": 1,
      "maxLength": 120,
      "isNullable": true
    },
    "inviteToken": {
      "minLength": 1,
      "maxLength": 256,
      "isNullable": true
    }
  },
  "TaskCreate": {
    "title": {
      "minLength": 1,
      "maxLength": 120
    },
    "description": {
      "maxLength": 10000
    }
  },
  "TaskUpdate": {
    "title": {
      "minLength": 1,
      "maxLength": 120
    },
    "description": {
      "maxLength": 10000
    }
  },
  "VideoSubscription": {
    "participantIds": {
      "maxItems": 9
    }
  },
  "WorkspaceCreate": {
    "name": {
      "minLength": 2,
      "maxLength": 60
    }
  },
  "WorkspaceDelete": {
    "confirmationName": {
      "minLength": 1,
      "maxLength": 120
    }
  },
  "WorkspaceUpdate": {
    "name": {
      "minLength": 2,
      "maxLength": 60
    }
  }
} as const
