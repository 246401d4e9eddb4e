// Who may call each route, written independently of the contract's `access` declarations.
// Requests name the records of one shop; `otherOwner` owns another. `lockedOwner` is the owner, once suspended.

export const CALLERS = [
  'nobody',
  'removedMember',
  'trainee',
  'otherOwner',
  'staff',
  'owner',
  'admin',
  'lockedOwner',
];

const ROUTES_BY_ALLOWED_CALLERS = [
  [
    CALLERS,
    'requestSignInCode signInWithCode signInWithPassword receivePaymentWebhook getHealth getReadiness getOpenApiDocument',
  ],
  [['trainee'], 'listOwnAssignments answerOwnOffer sendPunches listOwnDocuments uploadOwnDocument'],
  [
    ['owner', 'staff', 'otherOwner', 'lockedOwner', 'admin'],
    `getSession signOut updateUserName changePassword getEmailPreferences setEmailPreference
    getAgreement listThreads listNotifications markNotificationsRead getBadgeCounts`,
  ],
  [
    ['owner', 'staff', 'lockedOwner', 'admin'],
    `downloadLicense downloadAgreement openThread getThread listMessages sendMessage
    sendImageMessage downloadMessageImage markThreadRead getInvoice downloadInvoice`,
  ],
  [['owner', 'staff', 'otherOwner', 'lockedOwner'], 'getShop requestDeletion withdrawDeletion'],
  [
    ['owner', 'otherOwner', 'lockedOwner'],
    `saveShopProfile uploadLicense submitLicenseRenewal signAgreement submitShop getTeam
    listReceivedInvites getPaymentMethod startCardSetup completeCardSetup`,
  ],
  [['owner', 'lockedOwner'], 'revokeInvite removeMember payInvoice refreshPayment'],
  [['owner', 'otherOwner'], 'inviteMember'],
  // The invite is addressed to none of the callers.
  [[], 'acceptInvite'],
  [['owner', 'staff'], 'saveJob deleteDraftJob reportNoShow setTraineePreference'],
  [['owner', 'staff', 'otherOwner'], 'getHome searchAddresses approveTimecards'],
  [
    ['owner', 'staff', 'admin'],
    `getJob cancelJob endAssignment getTraineeCredentials downloadTraineeDocument getTimecard
    approveTimecard disputeTimecard`,
  ],
  [
    ['owner', 'staff', 'otherOwner', 'admin'],
    'listJobs listTimecards getTimecardTotals listActivity',
  ],
  [['owner', 'staff', 'otherOwner', 'lockedOwner', 'admin'], 'listInvoices getSpending'],
  [
    ['admin'],
    `updatePlatformSettings listContractors countContractors getContractor approveContractor
    requestContractorChanges suspendContractor approveLicenseRenewal rejectLicenseRenewal
    listTrainees createTrainee getTrainee updateTrainee addTimeOff removeTimeOff
    uploadTraineeDocument verifyTraineeDocument deleteTraineeDocument issueTraineeToken
    revokeTraineeToken listMatchingJobs listCandidates offerJob withdrawOffer recordOfferAnswer
    markAlertSeen resolveTimecard enterPunches settleInvoice getPayrollWeek buildPayrollBatch
    downloadPayroll addPayAdjustment addMealPremium removePayAdjustment markPayoutsPaid
    listAttention getDeletionRequest issueFinalInvoice completeDeletion`,
  ],
];

export const ROUTE_TABLE = ROUTES_BY_ALLOWED_CALLERS.flatMap(([allowedCallers, routeNames]) =>
  routeNames.split(/\s+/).map((routeName) => ({ routeName, allowedCallers })),
);
