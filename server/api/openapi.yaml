openapi: 3.0.3
info:
  title: Evenkeep API
  version: 1.0.0
  description: |
    Amounts are integers in the household currency's minor unit. Dates are calendar days in the
    household's time zone. Text lengths count Unicode code points after trimming;
    passwords are not trimmed.

    Every response has an `X-Server-Time` header (RFC 3339, with milliseconds), from which
    clients correct their clock. An id from another household answers 404 `not_found`. A
    user without a household gets 409 `household_required` from every authenticated operation
    that is not marked `x-household-optional`.
security:
  - bearerAuth: []
paths:
  /auth/signup:
    post:
      operationId: signUp
      tags: [auth]
      summary: Create an account
      description: >-
        Refuses with 409 `email_taken`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201':
          description: The session token and its user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/signin:
    post:
      operationId: signIn
      tags: [auth]
      summary: Start a session
      description: >-
        Refuses with 401 `invalid_credentials`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: The session token and its user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/signout:
    post:
      operationId: signOut
      x-household-optional: true
      tags: [auth]
      summary: Revoke this session, its push token and its WebSocket
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshSession
      x-household-optional: true
      tags: [auth]
      summary: Extend this session and issue a new token
      responses:
        '200':
          description: The session token and its user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags: [auth]
      summary: Email a single-use reset code
      description: >-
        The response is the same whether or not the address has an account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      tags: [auth]
      summary: Set a new password and revoke all earlier sessions
      description: >-
        Refuses with 400 `reset_code_invalid`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '200':
          description: The session token and its user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /account:
    get:
      operationId: getAccount
      x-household-optional: true
      tags: [account]
      summary: Get the user and their household
      responses:
        '200':
          description: The user and their household.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      x-household-optional: true
      tags: [account]
      summary: Delete the account and anonymise its history
      description: >-
        Refuses with 400 `password_incorrect`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeleteAccountRequest' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /account/email:
    put:
      operationId: changeEmail
      x-household-optional: true
      tags: [account]
      summary: Change the email address
      description: >-
        Refuses with 400 `password_incorrect` or 409 `email_taken`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangeEmailRequest' }
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /account/password:
    put:
      operationId: changePassword
      x-household-optional: true
      tags: [account]
      summary: Change the password and revoke the other sessions
      description: >-
        Refuses with 400 `password_incorrect`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangePasswordRequest' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /account/push-token:
    put:
      operationId: registerPushToken
      x-household-optional: true
      tags: [push]
      summary: Bind a native device token to this session
      description: >-
        Replaces this session's previous token, and unbinds the token from any other session.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenRequest' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePushToken
      x-household-optional: true
      tags: [push]
      summary: Remove this session's device token
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /account/photo:
    put:
      operationId: uploadPhoto
      x-household-optional: true
      tags: [photos]
      summary: Set the profile photo
      description: >-
        The body is a JPEG or PNG of at most 5 MB and 25 megapixels. Refuses with 400
        `photo_invalid` or 413 `payload_too_large`.
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePhoto
      x-household-optional: true
      tags: [photos]
      summary: Remove the profile photo
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /members/{id}/photo:
    get:
      operationId: getMemberPhoto
      x-household-optional: true
      tags: [photos]
      summary: Get a household member's photo
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: version
          in: query
          description: The member's `photoVersion`, as a cache key.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: The photo.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /households:
    post:
      operationId: createHousehold
      x-household-optional: true
      tags: [households]
      summary: Create a household with the sample chores and an invite code
      description: >-
        Sample chores are named in the user's `locale`. Refuses with 409 `already_in_household`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateHouseholdRequest' }
      responses:
        '201':
          description: The household.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Household' }
        default: { $ref: '#/components/responses/Error' }
  /households/join:
    post:
      operationId: joinHousehold
      x-household-optional: true
      tags: [households]
      summary: Join a household by invite code
      description: >-
        Refuses with 404 `invite_not_found`, or 409 `invite_expired`, `invite_own`, `household_full`
        or `already_in_household`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JoinHouseholdRequest' }
      responses:
        '200':
          description: The household.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Household' }
        default: { $ref: '#/components/responses/Error' }
  /households/invite:
    post:
      operationId: renewInvite
      tags: [households]
      summary: Replace the invite code
      description: >-
        Refuses with 409 `household_full`.
      responses:
        '200':
          description: The household.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Household' }
        default: { $ref: '#/components/responses/Error' }
  /households/leave-preview:
    get:
      operationId: getLeavePreview
      tags: [households]
      summary: Report what leaving would leave behind
      responses:
        '200':
          description: The consequences of leaving.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeavePreview' }
        default: { $ref: '#/components/responses/Error' }
  /households/leave:
    post:
      operationId: leaveHousehold
      tags: [households]
      summary: Leave the household; the last member deletes it
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /settings:
    put:
      operationId: updateSettings
      x-household-optional: true
      tags: [settings]
      summary: Change the settings that the body names
      description: >-
        Refuses with 409 `currency_locked` after the first settlement.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SettingsRequest' }
      responses:
        '200':
          description: The user and their household.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Error' }
  /settings/schedule-preview:
    get:
      operationId: getSchedulePreview
      tags: [settings]
      summary: Get the period dates that a schedule would give
      parameters:
        - name: periodType
          in: query
          required: true
          schema: { $ref: '#/components/schemas/PeriodType' }
        - name: periodStartDay
          in: query
          schema: { $ref: '#/components/schemas/PeriodStartDay' }
        - name: periodDays
          in: query
          schema: { $ref: '#/components/schemas/PeriodDays' }
      responses:
        '200':
          description: The current and the next period.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SchedulePreview' }
        default: { $ref: '#/components/responses/Error' }
  /home:
    get:
      operationId: getHome
      tags: [home]
      summary: Get the current period, its earnings and the latest 20 entries
      parameters:
        - name: includeEntryIds
          in: query
          description: Entries to return in `includedEntries`.
          schema: { type: array, maxItems: 100, items: { type: string, format: uuid } }
      responses:
        '200':
          description: One consistent snapshot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Home' }
        default: { $ref: '#/components/responses/Error' }
  /chore-types:
    get:
      operationId: listChoreTypes
      tags: [choreTypes]
      summary: List chore types
      responses:
        '200':
          description: All chore types, archived ones included, by `sortOrder`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChoreTypeList' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: reorderChoreTypes
      tags: [choreTypes]
      summary: Reorder chore types
      description: >-
        Unknown ids are ignored. Types that `ids` omits keep their order, after the others.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReorderChoreTypesRequest' }
      responses:
        '200':
          description: All chore types, archived ones included, by `sortOrder`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChoreTypeList' }
        default: { $ref: '#/components/responses/Error' }
  /chore-types/{id}:
    put:
      operationId: saveChoreType
      tags: [choreTypes]
      summary: Create or update a chore type
      description: >-
        Saving a deleted type lists it again. Refuses with 409 `chore_limit_reached` beyond 200
        types; archived ones do not count.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChoreTypeRequest' }
      responses:
        '200':
          description: The chore type.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChoreType' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeChoreType
      tags: [choreTypes]
      summary: Archive a chore type that has entries, or delete one that has none
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /chore-types/{id}/restore:
    post:
      operationId: restoreChoreType
      tags: [choreTypes]
      summary: Restore an archived chore type
      description: >-
        Refuses with 409 `chore_limit_reached`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The chore type.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChoreType' }
        default: { $ref: '#/components/responses/Error' }
  /entries:
    get:
      operationId: listEntries
      tags: [entries]
      summary: List entries, newest first
      parameters:
        - name: periodId
          in: query
          schema: { type: string, format: uuid }
        - name: userId
          in: query
          schema: { type: string, format: uuid }
        - name: choreTypeId
          in: query
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EntryList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createEntry
      tags: [entries]
      summary: Log a chore
      description: >-
        Idempotent on `id`: for a stored entry it acts as `updateEntry`. Refuses with 409
        `period_closed`, or 400 `done_at_future` or `done_at_too_early`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EntryRequest' }
      responses:
        '201':
          description: The new entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entry' }
        '200':
          description: The entry that was already stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entry' }
        default: { $ref: '#/components/responses/Error' }
  /entries/{id}:
    get:
      operationId: getEntry
      tags: [entries]
      summary: Get an entry, deleted or not
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The stored entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entry' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateEntry
      tags: [entries]
      summary: Edit an entry
      description: >-
        The later `updatedAt` wins. Refuses as `createEntry` does, or with 403 `not_author`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EntryRequest' }
      responses:
        '200':
          description: The stored entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entry' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteEntry
      tags: [entries]
      summary: Delete an entry
      description: >-
        The later `updatedAt` wins. Refuses with 409 `period_closed` or 403 `not_author`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: updatedAt
          in: query
          required: true
          schema: { type: string, format: date-time }
      responses:
        '200':
          description: The stored entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entry' }
        default: { $ref: '#/components/responses/Error' }
  /entries/{id}/thanks:
    post:
      operationId: thankEntry
      tags: [entries]
      summary: Thank the partner for an entry
      description: >-
        Idempotent. Refuses with 403 `own_action`, or 409 `partner_required` for a former
        member's entry.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The stored entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entry' }
        default: { $ref: '#/components/responses/Error' }
  /periods:
    get:
      operationId: listPeriods
      tags: [periods]
      summary: List periods, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PeriodList' }
        default: { $ref: '#/components/responses/Error' }
  /periods/{id}/skipped:
    put:
      operationId: setPeriodSkipped
      tags: [periods]
      summary: Skip an ended period, or undo that
      description: >-
        Refuses with 409 `period_not_ended`, `period_closed` or `correction_in_progress`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PeriodSkippedRequest' }
      responses:
        '200':
          description: The period.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Period' }
        default: { $ref: '#/components/responses/Error' }
  /periods/{id}/preview:
    get:
      operationId: getSettlementPreview
      tags: [settlements]
      summary: Get the figures that a settlement would use
      description: >-
        Refuses with 409 `partner_required` or `period_before_pairing`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The figures.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SettlementPreview' }
        default: { $ref: '#/components/responses/Error' }
  /periods/{id}/settle:
    post:
      operationId: settlePeriod
      tags: [settlements]
      summary: Confirm a settlement
      description: >-
        Refuses with 409 `settlement_stale`, `partner_required`, `period_before_pairing`,
        `period_not_started` or `split_disabled`, or 400 `income_required`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SettleRequest' }
      responses:
        '201':
          description: The new settlement.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Settlement' }
        '200':
          description: The settlement that was confirmed first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Settlement' }
        default: { $ref: '#/components/responses/Error' }
  /settlements:
    get:
      operationId: listSettlements
      tags: [settlements]
      summary: List the user's settlements, last confirmed first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SettlementList' }
        default: { $ref: '#/components/responses/Error' }
  /settlements/{id}:
    get:
      operationId: getSettlement
      tags: [settlements]
      summary: Get a settlement
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The settlement.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Settlement' }
        default: { $ref: '#/components/responses/Error' }
  /settlements/{id}/paid:
    put:
      operationId: setSettlementPaid
      tags: [settlements]
      summary: Mark the user's part as paid, or undo that
      description: >-
        With a `transfer`, it sets both partners' marks. Refuses with 409 `settlement_not_active`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SettlementPaidRequest' }
      responses:
        '200':
          description: The settlement.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Settlement' }
        default: { $ref: '#/components/responses/Error' }
  /settlements/{id}/reopen-request:
    post:
      operationId: requestReopen
      tags: [settlements]
      summary: Ask the partner to reopen the pair's latest settlement
      description: >-
        Refuses with 409 `settlement_not_latest`, `settlement_not_active`, `partner_required` or
        `split_disabled`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The settlement.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Settlement' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: dismissReopenRequest
      tags: [settlements]
      summary: Decline the partner's request, or withdraw one's own
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The settlement.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Settlement' }
        default: { $ref: '#/components/responses/Error' }
  /settlements/{id}/reopen-request/approve:
    post:
      operationId: approveReopenRequest
      tags: [settlements]
      summary: Reopen the settlement's period
      description: >-
        Refuses with 403 `own_action`, or 409 `reopen_not_requested` or `split_disabled`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The settlement.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Settlement' }
        default: { $ref: '#/components/responses/Error' }
  /agreements:
    get:
      operationId: listAgreements
      tags: [agreements]
      summary: List the changes that wait for either partner's agreement
      responses:
        '200':
          description: At most one per chore type and per member's costs.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AgreementList' }
        default: { $ref: '#/components/responses/Error' }
  /agreements/{id}/agree:
    post:
      operationId: acceptAgreement
      tags: [agreements]
      summary: Agree to the partner's change
      description: >-
        Refuses with 403 `own_action` or 409 `agreement_outdated`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /activity:
    get:
      operationId: listActivity
      tags: [activity]
      summary: List changes since the user joined, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ActivityList' }
        default: { $ref: '#/components/responses/Error' }
  /graphs/earnings:
    get:
      operationId: getEarningsGraph
      tags: [graphs]
      summary: Get earnings per member for 7 days, 6 weeks or 6 months
      parameters:
        - name: interval
          in: query
          required: true
          schema: { $ref: '#/components/schemas/GraphInterval' }
        - name: pageIndex
          in: query
          description: Page 0 contains today; higher pages are earlier.
          schema: { type: integer, minimum: 0, maximum: 1000, default: 0 }
        - name: weekStart
          in: query
          description: First day of the week; 0 is Sunday.
          schema: { type: integer, minimum: 0, maximum: 6, default: 1 }
      responses:
        '200':
          description: The buckets, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EarningsGraph' }
        default: { $ref: '#/components/responses/Error' }
  /graphs/chores:
    get:
      operationId: getChoreGraph
      tags: [graphs]
      summary: Get the count per chore type in a period
      parameters:
        - name: periodId
          in: query
          required: true
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: The slices, largest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChoreGraph' }
        default: { $ref: '#/components/responses/Error' }
  /exports/entries:
    get:
      operationId: exportEntries
      tags: [exports]
      summary: Stream the entries as CSV
      responses:
        '200':
          description: UTF-8 with a byte order mark.
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /exports/settlements:
    get:
      operationId: exportSettlements
      tags: [exports]
      summary: Stream the user's settlements as CSV
      responses:
        '200':
          description: UTF-8 with a byte order mark.
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /events:
    get:
      operationId: streamEvents
      tags: [events]
      summary: Open the WebSocket of household events
      responses:
        '101':
          description: Each message after the upgrade is one JSON `Event`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Error' }
  /healthz:
    get:
      operationId: checkLiveness
      tags: [health]
      summary: Report that the process runs
      security: []
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: checkReadiness
      tags: [health]
      summary: Report that the database answers
      security: []
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The previous page's `nextCursor`.
      schema: { type: string, maxLength: 200 }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 30 } }
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
  schemas:
    ErrorCode:
      type: string
      enum:
        - validation_failed
        - unauthorized
        - invalid_credentials
        - password_incorrect
        - reset_code_invalid
        - email_taken
        - not_found
        - method_not_allowed
        - payload_too_large
        - rate_limited
        - internal
        - unavailable
        - household_required
        - already_in_household
        - household_full
        - invite_not_found
        - invite_expired
        - invite_own
        - currency_locked
        - chore_limit_reached
        - done_at_future
        - done_at_too_early
        - not_author
        - own_action
        - period_closed
        - period_not_ended
        - period_not_started
        - period_before_pairing
        - partner_required
        - split_disabled
        - income_required
        - settlement_stale
        - settlement_not_active
        - settlement_not_latest
        - reopen_not_requested
        - correction_in_progress
        - agreement_outdated
        - photo_invalid
    ApiError:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          description: Technical English; clients choose the user's text by `code`.
          type: string
        field:
          description: The request field at fault.
          type: string
    Email:
      description: Trimmed, and compared without case.
      type: string
      minLength: 3
      maxLength: 254
    NewPassword:
      description: At least 8 characters and at most 72 bytes.
      type: string
      format: password
      minLength: 8
      maxLength: 72
    Password:
      type: string
      format: password
      minLength: 1
      maxLength: 1024
    DisplayName:
      type: string
      minLength: 1
      maxLength: 20
    Locale:
      description: The language of pushes, mail, exports and sample chores.
      type: string
      enum:
        - en
        - ja
    Currency:
      type: string
      pattern: '^[A-Z]{3}$'
    CurrencyDigits:
      type: integer
      minimum: 0
      maximum: 3
    TimeZone:
      description: An IANA zone name.
      type: string
      minLength: 1
      maxLength: 64
    PeriodType:
      type: string
      enum:
        - monthly
        - days
    PeriodStartDay:
      type: integer
      minimum: 1
      maximum: 28
    PeriodDays:
      type: integer
      minimum: 7
      maximum: 92
    InputAmount:
      type: integer
      format: int64
      minimum: 0
      maximum: 100000000
    ItemLabel:
      type: string
      minLength: 1
      maxLength: 30
    SignUpRequest:
      type: object
      required: [email, password, displayName]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/NewPassword' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        locale: { $ref: '#/components/schemas/Locale' }
    SignInRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code:
          description: Six digits; spaces and full-width digits are accepted.
          type: string
          minLength: 1
          maxLength: 32
        password: { $ref: '#/components/schemas/NewPassword' }
    DeleteAccountRequest:
      type: object
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/Password' }
    ChangeEmailRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
    ChangePasswordRequest:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: '#/components/schemas/Password' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    PushPlatform:
      type: string
      enum:
        - ios
        - android
    PushTokenRequest:
      type: object
      required: [token, platform]
      properties:
        token: { type: string, minLength: 1, maxLength: 1024, pattern: '^[ -~]+$' }
        platform: { $ref: '#/components/schemas/PushPlatform' }
    User:
      type: object
      required: [id, email, displayName, householdId, pushEnabled, locale, photoVersion, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        householdId: { type: string, format: uuid, nullable: true }
        pushEnabled: { type: boolean }
        locale: { $ref: '#/components/schemas/Locale' }
        photoVersion: { type: string, format: uuid, nullable: true }
        createdAt: { type: string, format: date-time }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    Account:
      type: object
      required: [user, household]
      properties:
        user: { $ref: '#/components/schemas/User' }
        household: { allOf: [{ $ref: '#/components/schemas/Household' }], nullable: true }
    Member:
      type: object
      required: [userId, displayName, memberIndex, photoVersion, joinedAt]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        memberIndex:
          description: Index 0 is partner 1 of the share formula.
          type: integer
          minimum: 0
          maximum: 1
        photoVersion: { type: string, format: uuid, nullable: true }
        joinedAt: { type: string, format: date-time }
    FormerMember:
      type: object
      required: [userId, displayName]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
    CostItem:
      type: object
      required: [label, amount]
      properties:
        label: { $ref: '#/components/schemas/ItemLabel' }
        amount: { $ref: '#/components/schemas/InputAmount' }
    EssentialCost:
      description: With items, the stored `monthlyAmount` is their sum.
      type: object
      required: [userId, monthlyAmount, items]
      properties:
        userId: { type: string, format: uuid }
        monthlyAmount: { $ref: '#/components/schemas/InputAmount' }
        items: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/CostItem' } }
    Household:
      type: object
      required: [id, memberIds, members, formerMembers, inviteCode, inviteExpiresAt, splitEnabled, periodType, periodStartDay, periodDays, currency, currencyDigits, currencyLocked, timeZone, sampleSeeded, essentialCosts, earliestDoneAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        memberIds: { type: array, items: { type: string, format: uuid } }
        members: { type: array, items: { $ref: '#/components/schemas/Member' } }
        formerMembers:
          description: Only those whom this user may know. Any other user id is a "Former partner".
          type: array
          items: { $ref: '#/components/schemas/FormerMember' }
        inviteCode: { type: string, nullable: true }
        inviteExpiresAt: { type: string, format: date-time, nullable: true }
        splitEnabled: { type: boolean }
        periodType: { $ref: '#/components/schemas/PeriodType' }
        periodStartDay: { $ref: '#/components/schemas/PeriodStartDay' }
        periodDays: { $ref: '#/components/schemas/PeriodDays' }
        currency: { $ref: '#/components/schemas/Currency' }
        currencyDigits: { $ref: '#/components/schemas/CurrencyDigits' }
        currencyLocked: { type: boolean }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        sampleSeeded: { type: boolean }
        essentialCosts:
          description: One per member.
          type: array
          items: { $ref: '#/components/schemas/EssentialCost' }
        earliestDoneAt:
          description: The first period's `startsAt`.
          type: string
          format: date-time
        createdAt: { type: string, format: date-time }
    CreateHouseholdRequest:
      type: object
      required: [currency, currencyDigits, timeZone]
      properties:
        currency: { $ref: '#/components/schemas/Currency' }
        currencyDigits: { $ref: '#/components/schemas/CurrencyDigits' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
    JoinHouseholdRequest:
      type: object
      required: [inviteCode]
      properties:
        inviteCode:
          description: Accepted in any letter case, with spaces, a hyphen or full-width characters.
          type: string
          minLength: 1
          maxLength: 32
        leaveCurrentHousehold:
          description: Lets a lone member delete their household and join in one transaction.
          type: boolean
    LeavePreview:
      type: object
      required: [unsettledEarnings, entryCount, isLastMember]
      properties:
        unsettledEarnings: { type: integer, format: int64 }
        entryCount: { type: integer }
        isLastMember: { type: boolean }
    SettingsRequest:
      type: object
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
        pushEnabled: { type: boolean }
        locale: { $ref: '#/components/schemas/Locale' }
        splitEnabled: { type: boolean }
        periodType: { $ref: '#/components/schemas/PeriodType' }
        periodStartDay: { $ref: '#/components/schemas/PeriodStartDay' }
        periodDays: { $ref: '#/components/schemas/PeriodDays' }
        currency: { $ref: '#/components/schemas/Currency' }
        currencyDigits: { $ref: '#/components/schemas/CurrencyDigits' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        essentialCosts:
          description: Only the members named change.
          type: array
          maxItems: 2
          items: { $ref: '#/components/schemas/EssentialCost' }
    DateRange:
      description: Both dates are inclusive.
      type: object
      required: [start, end]
      properties:
        start: { type: string, format: date }
        end: { type: string, format: date }
    SchedulePreview:
      type: object
      required: [current, next]
      properties:
        current: { $ref: '#/components/schemas/DateRange' }
        next: { $ref: '#/components/schemas/DateRange' }
    PeriodState:
      type: string
      enum:
        - open
        - settled
        - skipped
    Period:
      type: object
      required: [id, householdId, start, end, displayStart, displayEnd, startsAt, endsAt, state, hasEnded, daysLeft, endedBeforePairing]
      properties:
        id: { type: string, format: uuid }
        householdId: { type: string, format: uuid }
        start: { type: string, format: date }
        end: { type: string, format: date }
        displayStart:
          description: The day of `startsAt`; before `start` after an early settlement.
          type: string
          format: date
        displayEnd:
          description: The last day before `endsAt`; before `end` after an early settlement.
          type: string
          format: date
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        state: { $ref: '#/components/schemas/PeriodState' }
        hasEnded: { type: boolean }
        daysLeft:
          description: Days after today, up to and including `end`; 0 once ended.
          type: integer
        endedBeforePairing:
          description: This pair was not together at any time in the period, and cannot settle it.
          type: boolean
    PeriodList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Period' } }
        nextCursor: { type: string, nullable: true }
    PeriodSkippedRequest:
      type: object
      required: [skipped]
      properties:
        skipped: { type: boolean }
    MemberAmount:
      type: object
      required: [userId, amount]
      properties:
        userId: { type: string, format: uuid }
        amount: { type: integer, format: int64 }
    Home:
      type: object
      required: [period, duePeriod, today, utcOffsetMinutes, earnings, entries, includedEntries]
      properties:
        period: { $ref: '#/components/schemas/Period' }
        duePeriod:
          description: The oldest ended, open period that this pair can settle.
          allOf: [{ $ref: '#/components/schemas/Period' }]
          nullable: true
        today: { type: string, format: date }
        utcOffsetMinutes:
          description: The household zone's current offset, for dating entries that have not synced.
          type: integer
        earnings:
          description: One per member.
          type: array
          items: { $ref: '#/components/schemas/MemberAmount' }
        entries: { type: array, items: { $ref: '#/components/schemas/Entry' } }
        includedEntries:
          description: The stored rows of `includeEntryIds`, so that a client counts a queued write exactly once.
          type: array
          items: { $ref: '#/components/schemas/Entry' }
    ChoreIcon:
      type: string
      enum:
        - utensils
        - washing-machine
        - spray-can
        - cooking-pot
        - trash
        - shopping-cart
        - baby
        - shirt
        - paw-print
        - file-text
        - bath
        - bed
        - car
        - sprout
        - wrench
        - recycle
        - brush-cleaning
        - toilet
        - refrigerator
        - coffee
        - sandwich
        - backpack
        - book-open
        - heart-pulse
        - calendar
        - gift
        - package
        - lightbulb
        - snowflake
        - sparkles
    ChoreType:
      type: object
      required: [id, householdId, name, unitValue, note, icon, intervalDays, active, archived, sortOrder, revision, lastDoneDate, recentOwnCount, updatedAt]
      properties:
        id: { type: string, format: uuid }
        householdId: { type: string, format: uuid }
        name: { type: string }
        unitValue: { type: integer, format: int64 }
        note: { type: string }
        icon: { $ref: '#/components/schemas/ChoreIcon' }
        intervalDays: { type: integer, nullable: true }
        active: { type: boolean }
        archived: { type: boolean }
        sortOrder: { type: integer }
        revision: { type: integer }
        lastDoneDate:
          description: Null when the type has no entries.
          type: string
          format: date
          nullable: true
        recentOwnCount:
          description: How often this user logged the type in the current and the previous period.
          type: integer
        updatedAt: { type: string, format: date-time }
    ChoreTypeList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ChoreType' } }
        nextCursor: { type: string, nullable: true }
    ChoreTypeRequest:
      type: object
      required: [name, unitValue, note, active]
      properties:
        name: { type: string, minLength: 1, maxLength: 30 }
        unitValue: { type: integer, format: int64, minimum: 0, maximum: 100000 }
        note: { type: string, maxLength: 200 }
        active: { type: boolean }
        icon: { $ref: '#/components/schemas/ChoreIcon' }
        intervalDays:
          description: Absent or null when the chore is never due.
          type: integer
          minimum: 1
          maximum: 365
          nullable: true
    ReorderChoreTypesRequest:
      type: object
      required: [ids]
      properties:
        ids: { type: array, maxItems: 200, items: { type: string, format: uuid } }
    EntryRequest:
      type: object
      required: [id, choreTypeId, choreTypeRevision, quantity, doneAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        choreTypeId: { type: string, format: uuid }
        choreTypeRevision:
          description: The revision that the user saw, which gives `valueSnapshot`.
          type: integer
          minimum: 1
          maximum: 2147483647
        quantity: { type: integer, minimum: 1, maximum: 10 }
        doneAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    Entry:
      type: object
      required: [id, householdId, userId, choreTypeId, choreTypeRevision, choreName, choreIcon, valueSnapshot, quantity, doneAt, localDate, periodId, periodSettled, thanked, createdAt, updatedAt, deleted]
      properties:
        id: { type: string, format: uuid }
        householdId: { type: string, format: uuid }
        userId:
          description: Null after the author deleted their account.
          type: string
          format: uuid
          nullable: true
        choreTypeId: { type: string, format: uuid }
        choreTypeRevision: { type: integer }
        choreName: { type: string }
        choreIcon: { $ref: '#/components/schemas/ChoreIcon' }
        valueSnapshot: { type: integer, format: int64 }
        quantity: { type: integer }
        doneAt: { type: string, format: date-time }
        localDate: { type: string, format: date }
        periodId: { type: string, format: uuid }
        periodSettled: { type: boolean }
        thanked: { type: boolean }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
    EntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Entry' } }
        nextCursor: { type: string, nullable: true }
    BudgetItem:
      type: object
      required: [label, amount, paidBy]
      properties:
        label: { $ref: '#/components/schemas/ItemLabel' }
        amount: { $ref: '#/components/schemas/InputAmount' }
        paidBy:
          description: >-
            The partner who already paid it; null for the joint budget. In a response it is the nil
            UUID after that account was deleted.
          type: string
          format: uuid
          nullable: true
    SettlementPrefill:
      type: object
      required: [total, in1, in2, budgetItems]
      properties:
        total: { type: integer, format: int64 }
        in1: { type: integer, format: int64 }
        in2: { type: integer, format: int64 }
        budgetItems: { type: array, items: { $ref: '#/components/schemas/BudgetItem' } }
    SettlementPreview:
      type: object
      required: [period, user1Id, user2Id, hw1, hw2, pay1, pay2, prefill, settlementId, reopenedSettlementId]
      properties:
        period: { $ref: '#/components/schemas/Period' }
        user1Id: { type: string, format: uuid }
        user2Id: { type: string, format: uuid }
        hw1: { type: integer, format: int64 }
        hw2: { type: integer, format: int64 }
        pay1: { type: integer, format: int64 }
        pay2: { type: integer, format: int64 }
        prefill:
          description: From the reopened settlement, or this pair's last one under the same schedule.
          allOf: [{ $ref: '#/components/schemas/SettlementPrefill' }]
          nullable: true
        settlementId:
          description: The active settlement, when the period is settled.
          type: string
          format: uuid
          nullable: true
        reopenedSettlementId:
          description: Set during a correction, when the request may change `pay1` and `pay2`.
          type: string
          format: uuid
          nullable: true
    SettleRequest:
      type: object
      required: [total, in1, in2, hw1, hw2, pay1, pay2]
      properties:
        total: { type: integer, format: int64, minimum: 1, maximum: 100000000 }
        in1: { $ref: '#/components/schemas/InputAmount' }
        in2: { $ref: '#/components/schemas/InputAmount' }
        hw1: { type: integer, format: int64, minimum: 0, maximum: 1000000000000 }
        hw2: { type: integer, format: int64, minimum: 0, maximum: 1000000000000 }
        pay1: { type: integer, format: int64, minimum: 0, maximum: 1000000000 }
        pay2: { type: integer, format: int64, minimum: 0, maximum: 1000000000 }
        budgetItems:
          description: When not empty, their sum must equal `total`.
          type: array
          maxItems: 50
          items: { $ref: '#/components/schemas/BudgetItem' }
    SettlementState:
      type: string
      enum:
        - active
        - reopened
        - replaced
    Transfer:
      type: object
      required: [fromUserId, toUserId, amount]
      properties:
        fromUserId: { type: string, format: uuid, nullable: true }
        toUserId: { type: string, format: uuid, nullable: true }
        amount: { type: integer, format: int64 }
    Settlement:
      type: object
      required: [id, periodId, periodStart, periodEnd, state, total, in1, in2, pay1, pay2, hw1, hw2, share1, share2, user1Id, user2Id, settledBy, settledAt, budgetItems, itemsPaid1, itemsPaid2, previouslyPaid1, previouslyPaid2, outstanding1, outstanding2, transfer, paidAt1, paidAt2, replacesSettlementId, reopenRequestedBy, canRequestReopen]
      properties:
        id: { type: string, format: uuid }
        periodId: { type: string, format: uuid }
        periodStart:
          description: The period's `displayStart`.
          type: string
          format: date
        periodEnd:
          description: The period's `displayEnd`.
          type: string
          format: date
        state: { $ref: '#/components/schemas/SettlementState' }
        total: { type: integer, format: int64 }
        in1: { type: integer, format: int64 }
        in2: { type: integer, format: int64 }
        pay1: { type: integer, format: int64 }
        pay2: { type: integer, format: int64 }
        hw1: { type: integer, format: int64 }
        hw2: { type: integer, format: int64 }
        share1: { type: integer, format: int64 }
        share2: { type: integer, format: int64 }
        user1Id:
          description: Null after that account was deleted, like the other user ids.
          type: string
          format: uuid
          nullable: true
        user2Id: { type: string, format: uuid, nullable: true }
        settledBy: { type: string, format: uuid, nullable: true }
        settledAt: { type: string, format: date-time }
        budgetItems: { type: array, items: { $ref: '#/components/schemas/BudgetItem' } }
        itemsPaid1:
          description: The sum of the budget items that partner 1 paid.
          type: integer
          format: int64
        itemsPaid2: { type: integer, format: int64 }
        previouslyPaid1:
          description: What partner 1 had marked as paid on the settlements that this one replaces.
          type: integer
          format: int64
        previouslyPaid2: { type: integer, format: int64 }
        outstanding1:
          description: Equals `share1` - `itemsPaid1` - `previouslyPaid1`; negative when partner 1 gets money back.
          type: integer
          format: int64
        outstanding2: { type: integer, format: int64 }
        transfer:
          description: Set when nothing is joint and one payment between the partners settles both parts.
          allOf: [{ $ref: '#/components/schemas/Transfer' }]
          nullable: true
        paidAt1: { type: string, format: date-time, nullable: true }
        paidAt2: { type: string, format: date-time, nullable: true }
        replacesSettlementId: { type: string, format: uuid, nullable: true }
        reopenRequestedBy: { type: string, format: uuid, nullable: true }
        canRequestReopen: { type: boolean }
    SettlementList:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Settlement' } }
        nextCursor: { type: string, nullable: true }
        totalCount:
          description: Excludes replaced settlements.
          type: integer
    SettlementPaidRequest:
      type: object
      required: [paid]
      properties:
        paid: { type: boolean }
    AgreementKind:
      type: string
      enum:
        - chore_created
        - chore_changed
        - cost_changed
    Agreement:
      type: object
      required: [id, kind, proposedBy, choreTypeId, choreName, costUserId, previousAmount, amount, previousNote, note, createdAt]
      properties:
        id:
          description: Each further change gets a new id.
          type: string
          format: uuid
        kind: { $ref: '#/components/schemas/AgreementKind' }
        proposedBy: { type: string, format: uuid }
        choreTypeId: { type: string, format: uuid, nullable: true }
        choreName: { type: string, nullable: true }
        costUserId: { type: string, format: uuid, nullable: true }
        previousAmount:
          description: The last agreed value; null for a new chore.
          type: integer
          format: int64
          nullable: true
        amount: { type: integer, format: int64 }
        previousNote: { type: string, nullable: true }
        note: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
    AgreementList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Agreement' } }
        nextCursor: { type: string, nullable: true }
    ActivityKind:
      type: string
      enum:
        - household_created
        - member_joined
        - member_left
        - chore_created
        - chore_changed
        - chore_removed
        - chore_restored
        - cost_changed
        - change_agreed
        - schedule_changed
        - split_changed
        - currency_changed
        - time_zone_changed
        - entry_edited
        - entry_deleted
        - period_skipped
        - period_unskipped
        - settlement_confirmed
        - settlement_paid
        - settlement_unpaid
        - reopen_requested
        - reopen_approved
        - reopen_declined
        - reopen_cancelled
    ActivityValues:
      description: Only the fields that describe the activity's subject are present.
      type: object
      properties:
        choreName: { type: string }
        amount:
          description: A chore's unit value, a monthly cost, or an entry's value times its quantity.
          type: integer
          format: int64
        note: { type: string }
        quantity: { type: integer }
        doneAt: { type: string, format: date-time }
        active: { type: boolean }
        splitEnabled: { type: boolean }
        periodType: { $ref: '#/components/schemas/PeriodType' }
        periodStartDay: { type: integer }
        periodDays: { type: integer }
        currency: { type: string }
        timeZone: { type: string }
        periodStart: { type: string, format: date }
        periodEnd: { type: string, format: date }
    Activity:
      type: object
      required: [id, kind, actorId, subjectUserId, entryId, settlementId, before, after, localDate, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ActivityKind' }
        actorId: { type: string, format: uuid, nullable: true }
        subjectUserId:
          description: Whose essential costs the activity concerns.
          type: string
          format: uuid
          nullable: true
        entryId: { type: string, format: uuid, nullable: true }
        settlementId: { type: string, format: uuid, nullable: true }
        before: { $ref: '#/components/schemas/ActivityValues' }
        after: { $ref: '#/components/schemas/ActivityValues' }
        localDate: { type: string, format: date }
        createdAt: { type: string, format: date-time }
    ActivityList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Activity' } }
        nextCursor: { type: string, nullable: true }
    GraphInterval:
      type: string
      enum:
        - day
        - week
        - month
    EarningsBucket:
      type: object
      required: [start, end, earnings]
      properties:
        start: { type: string, format: date }
        end: { type: string, format: date }
        earnings: { type: array, items: { $ref: '#/components/schemas/MemberAmount' } }
    EarningsGraph:
      type: object
      required: [start, end, buckets, hasEarlierPage]
      properties:
        start: { type: string, format: date }
        end: { type: string, format: date }
        buckets: { type: array, items: { $ref: '#/components/schemas/EarningsBucket' } }
        hasEarlierPage: { type: boolean }
    MemberCount:
      type: object
      required: [userId, count]
      properties:
        userId: { type: string, format: uuid }
        count: { type: integer }
    ChoreSlice:
      type: object
      required: [choreTypeId, name, count, memberCounts]
      properties:
        choreTypeId:
          description: Null for the slice that holds every type after the five largest.
          type: string
          format: uuid
          nullable: true
        name: { type: string, nullable: true }
        count:
          description: The sum of the entries' quantities.
          type: integer
        memberCounts: { type: array, items: { $ref: '#/components/schemas/MemberCount' } }
    ChoreGraph:
      type: object
      required: [totalCount, earnings, slices]
      properties:
        totalCount: { type: integer }
        earnings: { type: array, items: { $ref: '#/components/schemas/MemberAmount' } }
        slices: { type: array, items: { $ref: '#/components/schemas/ChoreSlice' } }
    EventType:
      description: What changed. `resync` means that events may have been missed.
      type: string
      enum:
        - entry_created
        - entry_updated
        - entry_deleted
        - entry_thanked
        - chore_types_changed
        - household_changed
        - settlements_changed
        - resync
    Event:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/EventType' }
        actorId: { type: string, format: uuid }
        entryId: { type: string, format: uuid }
        choreName: { type: string }
    PushKind:
      type: string
      enum:
        - create
        - edit
        - delete
        - thanks
        - chore_changed
        - cost_changed
        - settled
        - reopen_requested
        - reminder
    PushData:
      description: The data of a push notification, which tells the app what to open.
      type: object
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/PushKind' }
        entryId: { type: string, format: uuid }
        settlementId: { type: string, format: uuid }
        periodId: { type: string, format: uuid }
