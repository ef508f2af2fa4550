openapi: 3.0.3
info:
  title: Trosi API
  version: 1.0.0
  description: >
    `x-roles` lists the roles that may call an operation. Any operation with a token can answer 401
    `unauthorized`, or 403 `forbidden`, `blocked` or `deletion_requested`.


    Every response has an `X-Server-Time` header, in epoch milliseconds, from which countdowns are
    computed.


    Socket.IO (WebSocket only, `auth: { token }`) emits `trip:offer` (TripOffer), `offer:closed`
    (TripOfferClosed), `trip:accepted`, `trip:status` and `trip:cancelled` (Trip), `driver:location`
    (DriverLocation) and `user:updated` (User). A refused handshake has its ErrorCode as the error
    message.
servers:
  - url: /
security:
  - sessionToken: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: 200 once the map is loaded and the database answers
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [status]
                properties:
                  status:
                    type: string
                    enum: [ok]
        default: { $ref: '#/components/responses/Error' }

  /config:
    get:
      operationId: getConfig
      summary: What the app needs before sign-in
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Config' }
        default: { $ref: '#/components/responses/Error' }

  /policy:
    get:
      operationId: getPolicy
      summary: The privacy policy, for the app
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Policy' }
        default: { $ref: '#/components/responses/Error' }

  /privacy:
    get:
      operationId: getPrivacyPage
      summary: The privacy policy and how to request deletion, as a web page
      security: []
      responses:
        '200':
          description: OK
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }

  /auth/otp:
    post:
      operationId: sendOtp
      summary: Send a one-time code over WhatsApp
      description: 429 `otp_resend_too_soon`, `rate_limited`; 502 `otp_send_failed`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [phone]
              properties:
                phone: { $ref: '#/components/schemas/LocalPhone' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [resendAfterSec]
                properties:
                  resendAfterSec: { type: integer }
        default: { $ref: '#/components/responses/Error' }

  /auth/login:
    post:
      operationId: logIn
      summary: Sign in, creating the user if needed and ending the account's earlier sign-in
      description:
        An administrator keeps that role whatever `role` says, and always needs `code`. 401
        `otp_required`, `otp_invalid`, `otp_voided`, `otp_expired`; 403 `blocked`,
        `deletion_requested`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoginRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [token, user]
                properties:
                  token: { type: string }
                  user: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /auth/logout:
    post:
      operationId: logOut
      summary: Revoke the token and end availability
      x-roles: [customer, driver, admin]
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getCurrentUser
      summary: The signed-in user
      x-roles: [customer, driver, admin]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateCurrentUser
      summary: Change name, plate, account type or consent
      description: An approved driver who changes `name` or `plate` returns to `pending`. 409
        `active_trip_exists` when `role` changes during a trip.
      x-roles: [customer, driver, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /me/deletion-request:
    post:
      operationId: requestDeletion
      summary: Disable the account and request its erasure
      description: 409 `active_trip_exists` during an accepted or started trip.
      x-roles: [customer, driver]
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /me/device-token:
    put:
      operationId: registerDeviceToken
      summary: Register the device with the push gateway
      x-roles: [customer, driver, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [token, platform]
              properties:
                token: { type: string, maxLength: 512, pattern: "^(?=\\s*\\S)[^\\x00]*$" }
                platform:
                  type: string
                  enum: [android, ios]
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /places:
    get:
      operationId: searchPlaces
      summary: Search streets, quarters, villages and landmarks
      x-roles: [customer, driver, admin]
      parameters:
        - name: q
          in: query
          required: true
          schema: { $ref: '#/components/schemas/SearchQuery' }
          allowReserved: true
          allowEmptyValue: true
        - name: near
          in: query
          schema: { $ref: '#/components/schemas/CoordinatePair' }
          allowReserved: true
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceList' }
        default: { $ref: '#/components/responses/Error' }

  /places/reverse:
    get:
      operationId: getAddress
      summary: A short Arabic address for a point
      description: 422 `outside_service_area`.
      x-roles: [customer, driver, admin]
      parameters:
        - name: coordinates
          in: query
          required: true
          schema: { $ref: '#/components/schemas/CoordinatePair' }
          allowReserved: true
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [address]
                properties:
                  address: { type: string }
        default: { $ref: '#/components/responses/Error' }

  /route:
    get:
      operationId: getRoute
      summary: The shortest route and its fare
      description: 422 `outside_service_area`, `same_location`.
      x-roles: [customer, driver, admin]
      parameters:
        - name: from
          in: query
          required: true
          schema: { $ref: '#/components/schemas/CoordinatePair' }
          allowReserved: true
        - name: to
          in: query
          required: true
          schema: { $ref: '#/components/schemas/CoordinatePair' }
          allowReserved: true
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Route' }
        default: { $ref: '#/components/responses/Error' }

  /trips:
    post:
      operationId: createTrip
      summary: Order a trip
      description:
        409 `fare_changed`, `active_trip_exists`, `profile_incomplete`; 422 as `/route`; 429
        `rate_limited`.
      x-roles: [customer]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TripRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listTrips
      summary: The caller's trips in the current role, newest first
      x-roles: [customer, driver]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TripList' }
        default: { $ref: '#/components/responses/Error' }

  /trips/active:
    get:
      operationId: getActiveTrip
      summary: The caller's searching, accepted or started trip
      x-roles: [customer, driver]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [trip]
                properties:
                  trip:
                    oneOf:
                      - { $ref: '#/components/schemas/Trip' }
                      - { $ref: '#/components/schemas/NullValue' }
        default: { $ref: '#/components/responses/Error' }

  /trips/recent-destinations:
    get:
      operationId: listRecentDestinations
      summary: Up to five distinct drop-offs of the caller's latest trips
      x-roles: [customer]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TripStopList' }
        default: { $ref: '#/components/responses/Error' }

  /trips/{id}:
    get:
      operationId: getTrip
      summary: One trip, for its customer or driver
      description: 404 `not_found` for anyone else.
      x-roles: [customer, driver]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Error' }

  /trips/{id}/cancel:
    post:
      operationId: cancelTrip
      summary: Cancel as the customer while searching, or as the driver before the start
      description:
        A driver gives `reason`; the app sends `no_show`, `load_too_large` or `breakdown`. 409
        `invalid_status`.
      x-roles: [customer, driver]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                reason: { type: string, maxLength: 200, pattern: "^(?=\\s*\\S)[^\\x00]*$" }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Error' }

  /trips/{id}/accept:
    post:
      operationId: acceptTrip
      summary: Accept a trip offer
      description: 409 `already_taken`, `offer_closed`, `active_trip_exists`.
      x-roles: [driver]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Error' }

  /trips/{id}/reject:
    post:
      operationId: rejectTrip
      summary: Reject a trip offer
      description: The reply holds no phone number and no other driver. 409 `offer_closed`.
      x-roles: [driver]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Error' }

  /trips/{id}/start:
    post:
      operationId: startTrip
      summary: Start an accepted trip
      description: 409 `invalid_status`.
      x-roles: [driver]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Error' }

  /trips/{id}/complete:
    post:
      operationId: completeTrip
      summary: Complete a started trip
      description: 409 `invalid_status`.
      x-roles: [driver]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Error' }

  /drivers/me/documents:
    post:
      operationId: uploadDocuments
      summary: Submit the selfie and ID image for review
      description:
        JPEG, PNG or WebP, up to 8 MB each. 400 `invalid_image`; 409 `profile_incomplete`; 413
        `payload_too_large`.
      x-roles: [driver]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [selfie, idImage]
              properties:
                selfie: { type: string, format: binary }
                idImage: { type: string, format: binary }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /drivers/me/availability:
    put:
      operationId: setAvailability
      summary: Go on or off duty
      description: '`lat` and `lng` are required when `available` is true. 409 `not_approved`; 422
        `outside_service_area`.'
      x-roles: [driver]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [available]
              properties:
                available: { type: boolean }
                lat: { $ref: '#/components/schemas/Latitude' }
                lng: { $ref: '#/components/schemas/Longitude' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /drivers/me/location:
    put:
      operationId: reportLocation
      summary: Report the position and read the pending trip offers
      description: 409 `not_available`, with nothing stored, when the driver is neither available nor on a trip.
      x-roles: [driver]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [lat, lng]
              properties:
                lat: { $ref: '#/components/schemas/Latitude' }
                lng: { $ref: '#/components/schemas/Longitude' }
                heading: { type: number, nullable: true, minimum: 0, maximum: 360 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TripOfferList' }
        default: { $ref: '#/components/responses/Error' }

  /drivers/me/trip-offers:
    get:
      operationId: listTripOffers
      summary: The pending trip offers, oldest first
      x-roles: [driver]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TripOfferList' }
        default: { $ref: '#/components/responses/Error' }

  /drivers/me/stats:
    get:
      operationId: getDriverStats
      summary: Earnings and adherence
      x-roles: [driver]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriverStats' }
        default: { $ref: '#/components/responses/Error' }

  /promotions:
    get:
      operationId: listPromotions
      summary: Promotions valid today for the caller's role
      x-roles: [customer, driver]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PromotionList' }
        default: { $ref: '#/components/responses/Error' }

  /admin/overview:
    get:
      operationId: getAdminOverview
      summary: Today's figures and what is waiting
      x-roles: [admin]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminOverview' }
        default: { $ref: '#/components/responses/Error' }

  /admin/drivers:
    get:
      operationId: listPendingDrivers
      summary: Drivers waiting for review, oldest first
      x-roles: [admin]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserList' }
        default: { $ref: '#/components/responses/Error' }

  /admin/drivers/{userId}/approve:
    post:
      operationId: approveDriver
      summary: Approve a driver
      description: 409 `submission_changed` when `submittedAt` is not the current submission; 409
        `invalid_status` without documents.
      x-roles: [admin]
      parameters:
        - { $ref: '#/components/parameters/UserId' }
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                submittedAt: { type: string, format: date-time }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /admin/drivers/{userId}/reject:
    post:
      operationId: rejectDriver
      summary: Reject a pending driver, or withdraw an approval
      x-roles: [admin]
      parameters:
        - { $ref: '#/components/parameters/UserId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /admin/drivers/{userId}/documents/{kind}:
    get:
      operationId: getDriverDocument
      summary: A verification image, uncached
      x-roles: [admin]
      parameters:
        - { $ref: '#/components/parameters/UserId' }
        - name: kind
          in: path
          required: true
          schema:
            type: string
            enum: [selfie, idImage]
      responses:
        '200':
          description: OK
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

  /admin/users:
    get:
      operationId: searchUsers
      summary: Search by part of a name or phone; newest first
      x-roles: [admin]
      parameters:
        - name: q
          in: query
          schema: { $ref: '#/components/schemas/SearchQuery' }
          allowReserved: true
          allowEmptyValue: true
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserList' }
        default: { $ref: '#/components/responses/Error' }

  /admin/users/{id}:
    get:
      operationId: getUser
      summary: One user
      x-roles: [admin]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteUser
      summary: Complete a deletion request by erasing the user's personal data
      description: 409 `invalid_status` without a request.
      x-roles: [admin]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /admin/users/{id}/block:
    post:
      operationId: blockUser
      summary: Block a user
      description: 409 `admin_protected` for an administrator.
      x-roles: [admin]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /admin/users/{id}/unblock:
    post:
      operationId: unblockUser
      summary: Unblock a user
      x-roles: [admin]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /admin/users/{id}/deletion-request:
    post:
      operationId: recordDeletionRequest
      summary: Record a deletion request received through support
      description: 409 `active_trip_exists`, `admin_protected`.
      x-roles: [admin]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: dismissDeletionRequest
      summary: Dismiss a deletion request and enable the account
      x-roles: [admin]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /admin/deletion-requests:
    get:
      operationId: listDeletionRequests
      summary: Users waiting for erasure, oldest request first
      x-roles: [admin]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserList' }
        default: { $ref: '#/components/responses/Error' }

  /admin/trips:
    get:
      operationId: searchTrips
      summary: Trips matching every given filter, newest first
      x-roles: [admin]
      parameters:
        - name: status
          in: query
          schema:
            type: string
            enum: [active]
        - name: userId
          in: query
          description: As customer or driver
          schema: { $ref: '#/components/schemas/Id' }
        - name: referenceNumber
          in: query
          schema: { type: string, pattern: '^[0-9]{1,12}$' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TripList' }
        default: { $ref: '#/components/responses/Error' }

  /admin/trips/{id}:
    get:
      operationId: getTripAsAdmin
      summary: Any trip
      x-roles: [admin]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Error' }

  /admin/trips/{id}/cancel:
    post:
      operationId: cancelTripAsAdmin
      summary: End an active trip
      description: 409 `invalid_status`.
      x-roles: [admin]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Error' }

  /admin/settings:
    get:
      operationId: getSettings
      summary: The service settings
      x-roles: [admin]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Settings' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateSettings
      summary: Change settings, for later orders only
      description: Switching `otpEnabled` on revokes the tokens that were issued without a code.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SettingsUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Settings' }
        default: { $ref: '#/components/responses/Error' }

  /admin/settings/example-fare:
    get:
      operationId: getExampleFare
      summary: The fare of an example trip at the given prices
      x-roles: [admin]
      parameters:
        - name: baseFareEgp
          in: query
          required: true
          schema:
            type: number
            minimum: 0
            maximum: 500
            description: At most two decimals
        - name: perKmEgp
          in: query
          required: true
          schema:
            type: number
            minimum: 0.25
            maximum: 200
            description: At most two decimals
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [distanceKm, fareEgp]
                properties:
                  distanceKm: { type: number }
                  fareEgp: { type: number }
        default: { $ref: '#/components/responses/Error' }

  /admin/promotions:
    get:
      operationId: listAllPromotions
      summary: All promotions, newest first
      x-roles: [admin]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PromotionList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPromotion
      summary: Create a promotion
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PromotionRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Promotion' }
        default: { $ref: '#/components/responses/Error' }

  /admin/promotions/{id}:
    put:
      operationId: updatePromotion
      summary: Replace a promotion
      x-roles: [admin]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PromotionRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Promotion' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePromotion
      summary: Delete a promotion
      x-roles: [admin]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /admin/actions:
    get:
      operationId: listAdminActions
      summary: The audit log, newest first
      x-roles: [admin]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminActionList' }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    UserId:
      name: userId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    Cursor:
      name: cursor
      in: query
      description: The previous page's `nextCursor`
      schema: { type: string, maxLength: 200 }
  responses:
    Error:
      description: An error
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      additionalProperties: false
      required: [error]
      properties:
        error:
          type: object
          additionalProperties: false
          required: [code, message]
          properties:
            code: { $ref: '#/components/schemas/ErrorCode' }
            message:
              type: string
              description: Technical English; the app shows its own text for `code`
            details:
              type: object
              additionalProperties: false
              properties:
                fields:
                  type: array
                  items: { type: string }
                  description: With `invalid_request` and `invalid_image`, the names of the refused fields
                retryAfterSec:
                  type: integer
                  description: With `rate_limited`, `otp_resend_too_soon` and `otp_send_failed`
                attemptsLeft: { type: integer, description: With `otp_invalid` }
                tripId:
                  type: string
                  format: uuid
                  description: With `active_trip_exists`
                fareEgp:
                  type: number
                  description: With `fare_changed`, the current fare

    ErrorCode:
      type: string
      enum:
        - invalid_request
        - invalid_cursor
        - invalid_image
        - unauthorized
        - otp_required
        - otp_invalid
        - otp_voided
        - otp_expired
        - forbidden
        - blocked
        - deletion_requested
        - not_found
        - method_not_allowed
        - fare_changed
        - active_trip_exists
        - already_taken
        - offer_closed
        - invalid_status
        - not_approved
        - not_available
        - profile_incomplete
        - submission_changed
        - admin_protected
        - payload_too_large
        - unsupported_media_type
        - outside_service_area
        - same_location
        - rate_limited
        - otp_resend_too_soon
        - internal_error
        - otp_send_failed
        - service_unavailable

    # In OpenAPI 3.0, `nullable` has no effect on a referenced schema.
    NullValue: { type: object, nullable: true, enum: [null] }

    Latitude: { type: number, minimum: -90, maximum: 90 }

    Longitude: { type: number, minimum: -180, maximum: 180 }

    Point:
      type: object
      additionalProperties: false
      required: [lat, lng]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }

    LocalPhone:
      type: string
      pattern: ^01[0125][0-9]{8}$
      example: '01012345678'

    AccountType:
      type: string
      enum: [customer, driver]

    ConsentVersion:
      type: integer
      minimum: 1
      maximum: 10000
      description: The `policyVersion` that the user agreed to

    Config:
      type: object
      additionalProperties: false
      required:
        - otpEnabled
        - policyVersion
        - supportNumber
        - contractingNumber
        - serviceArea
        - mapCredit
      properties:
        otpEnabled: { type: boolean }
        policyVersion: { type: integer }
        supportNumber: { type: string, description: E.164, nullable: true }
        contractingNumber: { type: string, description: E.164, nullable: true }
        serviceArea:
          type: object
          additionalProperties: false
          required: [bounds, center]
          properties:
            bounds:
              type: object
              additionalProperties: false
              required: [west, south, east, north]
              properties:
                west: { type: number }
                south: { type: number }
                east: { type: number }
                north: { type: number }
            center: { $ref: '#/components/schemas/Point' }
        mapCredit: { type: string }

    Policy:
      type: object
      additionalProperties: false
      required: [version, title, sections]
      properties:
        version: { type: integer }
        title: { type: string }
        sections:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [heading, paragraphs]
            properties:
              heading: { type: string }
              paragraphs:
                type: array
                items: { type: string }

    LoginRequest:
      type: object
      additionalProperties: false
      required: [phone, role, consentVersion]
      properties:
        phone: { $ref: '#/components/schemas/LocalPhone' }
        role: { $ref: '#/components/schemas/AccountType' }
        consentVersion: { $ref: '#/components/schemas/ConsentVersion' }
        code: { type: string, pattern: '^[0-9]{6}$' }

    User:
      type: object
      additionalProperties: false
      required:
        - id
        - phone
        - name
        - role
        - blocked
        - blockedReason
        - consentVersion
        - createdAt
        - deletionRequestedAt
        - deletionDueAt
        - driverProfile
      properties:
        id: { type: string, format: uuid }
        phone: { type: string, description: E.164 }
        name:
          type: string
          nullable: true
          description: Null until profile setup
        role:
          type: string
          enum: [customer, driver, admin]
        blocked: { type: boolean }
        blockedReason: { type: string, nullable: true }
        consentVersion: { type: integer }
        createdAt: { type: string, format: date-time }
        deletionRequestedAt: { type: string, format: date-time, nullable: true }
        deletionDueAt:
          type: string
          format: date-time
          nullable: true
          description: 30 days after `deletionRequestedAt`
        driverProfile:
          oneOf:
            - { $ref: '#/components/schemas/DriverProfile' }
            - { $ref: '#/components/schemas/NullValue' }
          description: Null for a user who has never been a driver

    DriverProfile:
      type: object
      additionalProperties: false
      required: [plate, verification, rejectReason, submittedAt, available, lastSeenAt]
      properties:
        plate: { type: string, nullable: true }
        verification:
          type: string
          enum: [none, pending, approved, rejected]
        rejectReason: { type: string, nullable: true }
        submittedAt:
          type: string
          format: date-time
          nullable: true
          description: When the profile last entered `pending`
        available: { type: boolean }
        lastSeenAt: { type: string, format: date-time, nullable: true }

    ProfileUpdate:
      type: object
      minProperties: 1
      additionalProperties: false
      properties:
        name: { type: string, maxLength: 60, pattern: "^(?=\\s*\\S)[^\\x00]*$" }
        plate: { type: string, maxLength: 16, pattern: "^(?=\\s*\\S)[^\\x00]*$" }
        role: { $ref: '#/components/schemas/AccountType' }
        consentVersion: { $ref: '#/components/schemas/ConsentVersion' }

    ReasonRequest:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { type: string, maxLength: 200, pattern: "^(?=\\s*\\S)[^\\x00]*$" }

    PlaceCategory:
      type: string
      enum:
        - area
        - street
        - station
        - mosque
        - church
        - hospital
        - pharmacy
        - education
        - market
        - hotel
        - restaurant
        - park
        - government
        - fuel
        - landmark

    Place:
      type: object
      additionalProperties: false
      required: [name, address, category, lat, lng, matchRanges]
      properties:
        name: { type: string }
        address: { type: string }
        category: { $ref: '#/components/schemas/PlaceCategory' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        distanceMeters: { type: integer, description: Straight-line distance from `near` }
        matchRanges:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [start, end]
            properties:
              start: { type: integer }
              end: { type: integer }
          description: The UTF-16 ranges of `name` that matched; `end` is exclusive

    DistanceSource:
      type: string
      enum: [road, straight_line]

    Route:
      type: object
      additionalProperties: false
      required:
        - distanceMeters
        - distanceKm
        - durationMinutes
        - fareEgp
        - polyline
        - distanceSource
      properties:
        distanceMeters: { type: integer }
        distanceKm: { type: number }
        durationMinutes: { type: integer }
        fareEgp: { type: number }
        polyline:
          type: string
          description: Google encoded polyline, precision 5
        distanceSource: { $ref: '#/components/schemas/DistanceSource' }

    TripStop:
      type: object
      additionalProperties: false
      required: [lat, lng, address]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        address: { type: string, maxLength: 200, pattern: "^(?=\\s*\\S)[^\\x00]*$" }

    TripRequest:
      type: object
      additionalProperties: false
      required: [pickup, dropoff, expectedFareEgp]
      properties:
        pickup: { $ref: '#/components/schemas/TripStop' }
        dropoff: { $ref: '#/components/schemas/TripStop' }
        loadNote:
          type: string
          nullable: true
          maxLength: 200
          pattern: ^[^\x00]*$
        expectedFareEgp: { type: number, minimum: 0, maximum: 1000000 }

    TripStatus:
      type: string
      enum:
        - searching
        - accepted
        - started
        - completed
        - cancelled_by_customer
        - cancelled_by_driver
        - cancelled_by_admin
        - expired

    Trip:
      type: object
      additionalProperties: false
      required:
        - id
        - referenceNumber
        - version
        - status
        - customerId
        - driverId
        - pickup
        - dropoff
        - loadNote
        - distanceKm
        - durationMinutes
        - distanceSource
        - polyline
        - fareEgp
        - baseFareEgp
        - perKmEgp
        - createdAt
        - expiresAt
        - acceptedAt
        - startedAt
        - completedAt
        - cancelledAt
        - cancelReason
        - customer
        - driver
        - notifiedDrivers
      properties:
        id: { type: string, format: uuid }
        referenceNumber: { type: string, description: 'Digits, for support conversations' }
        version:
          type: integer
          description: Rises with every change; keep the higher
        status: { $ref: '#/components/schemas/TripStatus' }
        customerId: { type: string, format: uuid }
        driverId: { type: string, format: uuid, nullable: true }
        pickup:
          oneOf:
            - { $ref: '#/components/schemas/TripStop' }
            - { $ref: '#/components/schemas/NullValue' }
          description: Null once the customer's data is erased
        dropoff:
          oneOf:
            - { $ref: '#/components/schemas/TripStop' }
            - { $ref: '#/components/schemas/NullValue' }
        loadNote: { type: string, nullable: true }
        distanceKm: { type: number }
        durationMinutes: { type: integer }
        distanceSource: { $ref: '#/components/schemas/DistanceSource' }
        polyline:
          type: string
          nullable: true
          description: Null in lists, and once the customer's data is erased
        fareEgp: { type: number }
        baseFareEgp: { type: number }
        perKmEgp: { type: number }
        createdAt: { type: string, format: date-time }
        expiresAt:
          type: string
          format: date-time
          description: The deadline for acceptance
        acceptedAt: { type: string, format: date-time, nullable: true }
        startedAt: { type: string, format: date-time, nullable: true }
        completedAt: { type: string, format: date-time, nullable: true }
        cancelledAt:
          type: string
          format: date-time
          nullable: true
          description: Also set on expiry
        cancelReason:
          type: string
          nullable: true
          description:
            Typed text, or one of `no_show`, `load_too_large`, `breakdown`, `driver_unreachable`
            and `account_blocked`
        customer:
          type: object
          additionalProperties: false
          required: [id, name, phone]
          properties:
            id: { type: string, format: uuid }
            name: { type: string, nullable: true, description: Null once erased }
            phone:
              type: string
              nullable: true
              description: For the driver from acceptance until the trip ends, and for administrators
        driver:
          oneOf:
            - { $ref: '#/components/schemas/TripDriver' }
            - { $ref: '#/components/schemas/NullValue' }
        notifiedDrivers:
          type: array
          items: { $ref: '#/components/schemas/NotifiedDriver' }
          description: Empty except for the customer while the trip is searching

    TripDriver:
      type: object
      additionalProperties: false
      required: [id, name, phone, plate, verified, completedTripCount, location]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, nullable: true, description: Null once erased }
        phone:
          type: string
          nullable: true
          description: For the customer from acceptance until the trip ends, and for administrators
        plate: { type: string, nullable: true }
        verified: { type: boolean }
        completedTripCount: { type: integer }
        location:
          oneOf:
            - { $ref: '#/components/schemas/DriverLocation' }
            - { $ref: '#/components/schemas/NullValue' }
          description: Null once the trip ends

    NotifiedDriver:
      type: object
      additionalProperties: false
      required: [id, name, phone, verified, distanceMeters]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        phone: { type: string, description: E.164 }
        verified: { type: boolean }
        distanceMeters:
          type: integer
          description: Straight-line distance to the pick-up when the offer was sent

    DriverLocation:
      type: object
      description: Also the payload of `driver:location`
      additionalProperties: false
      required: [tripId, lat, lng, heading, seenAt, etaMinutes, distanceMeters]
      properties:
        tripId: { type: string, format: uuid }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        heading: { type: number, nullable: true }
        seenAt: { type: string, format: date-time }
        etaMinutes:
          type: integer
          nullable: true
          description: By road to the pick-up, or to the drop-off once started; null in lists
        distanceMeters:
          type: integer
          nullable: true
          description: By road to the same stop; null in lists

    TripOffer:
      type: object
      description: Also the payload of `trip:offer`
      additionalProperties: false
      required:
        - tripId
        - pickup
        - dropoff
        - loadNote
        - distanceKm
        - fareEgp
        - pickupDistanceMeters
        - sentAt
        - expiresAt
      properties:
        tripId: { type: string, format: uuid }
        pickup: { $ref: '#/components/schemas/TripStop' }
        dropoff: { $ref: '#/components/schemas/TripStop' }
        loadNote: { type: string, nullable: true }
        distanceKm: { type: number }
        fareEgp: { type: number }
        pickupDistanceMeters: { type: integer }
        sentAt:
          type: string
          format: date-time
          description: When the offer last opened
        expiresAt: { type: string, format: date-time }

    TripOfferClosed:
      type: object
      description: The payload of `offer:closed`
      additionalProperties: false
      required: [tripId, reason]
      properties:
        tripId: { type: string, format: uuid }
        reason:
          type: string
          enum: [accepted, rejected, taken, cancelled, expired, unavailable]
          description:
            '`taken` by another driver; `unavailable` when this driver left duty or accepted
            another trip'

    DailyEarnings:
      type: object
      additionalProperties: false
      required: [date, earningsEgp, tripCount]
      properties:
        date:
          type: string
          format: date
          description: A day in Africa/Cairo
        earningsEgp: { type: number }
        tripCount: { type: integer }

    DriverStats:
      type: object
      additionalProperties: false
      required: [totalEarnings, completedTripCount, today, lastSevenDays, adherence]
      properties:
        totalEarnings: { type: number }
        completedTripCount: { type: integer }
        today: { $ref: '#/components/schemas/DailyEarnings' }
        lastSevenDays:
          type: array
          items: { $ref: '#/components/schemas/DailyEarnings' }
          description: Oldest first, ending today
        adherence:
          type: object
          additionalProperties: false
          required:
            - ratePercent
            - offersReceived
            - offersAccepted
            - offersRejected
            - offersMissed
            - offersTakenByOthers
          properties:
            ratePercent:
              type: integer
              nullable: true
              description: Null while the driver has no offers
            offersReceived: { type: integer }
            offersAccepted: { type: integer }
            offersRejected: { type: integer }
            offersMissed: { type: integer }
            offersTakenByOthers:
              type: integer
              description: The part of `offersMissed` that another driver accepted first

    PromotionRequest:
      type: object
      additionalProperties: false
      required: [audience, title, body, validFrom, validTo]
      properties:
        audience: { $ref: '#/components/schemas/AccountType' }
        title: { type: string, maxLength: 80, pattern: "^(?=\\s*\\S)[^\\x00]*$" }
        body: { type: string, maxLength: 500, pattern: "^(?=\\s*\\S)[^\\x00]*$" }
        validFrom:
          type: string
          format: date
          pattern: ^2
          description: First day in Africa/Cairo, inclusive
        validTo:
          type: string
          format: date
          pattern: ^2
          description: Last day in Africa/Cairo, inclusive

    Promotion:
      type: object
      additionalProperties: false
      required: [id, audience, title, body, validFrom, validTo]
      properties:
        id: { type: string, format: uuid }
        audience: { $ref: '#/components/schemas/AccountType' }
        title: { type: string }
        body: { type: string }
        validFrom: { type: string, format: date }
        validTo: { type: string, format: date }

    Settings:
      type: object
      additionalProperties: false
      required:
        - baseFareEgp
        - perKmEgp
        - orderTimeoutSec
        - radiusKm
        - maxDrivers
        - otpEnabled
        - supportNumber
        - contractingNumber
        - policyVersion
      properties:
        baseFareEgp: { type: number }
        perKmEgp: { type: number }
        orderTimeoutSec: { type: integer }
        radiusKm: { type: number }
        maxDrivers: { type: integer }
        otpEnabled: { type: boolean }
        supportNumber: { type: string, description: E.164, nullable: true }
        contractingNumber: { type: string, description: E.164, nullable: true }
        policyVersion: { type: integer }

    SettingsUpdate:
      type: object
      minProperties: 1
      additionalProperties: false
      properties:
        baseFareEgp:
          type: number
          minimum: 0
          maximum: 500
          description: At most two decimals
        perKmEgp:
          type: number
          minimum: 0.25
          maximum: 200
          description: At most two decimals
        orderTimeoutSec: { type: integer, minimum: 10, maximum: 900 }
        radiusKm: { type: number, minimum: 0.5, maximum: 50 }
        maxDrivers: { type: integer, minimum: 1, maximum: 30 }
        otpEnabled: { type: boolean }
        supportNumber: { type: string, pattern: '^01[0125][0-9]{8}$', nullable: true }
        contractingNumber: { type: string, pattern: '^01[0125][0-9]{8}$', nullable: true }
        policyVersion:
          type: integer
          minimum: 1
          maximum: 10000
          description: Never decreases

    AdminOverview:
      type: object
      additionalProperties: false
      required:
        - todayTripCount
        - todayUnacceptedCount
        - availableDriverCount
        - pendingDriverCount
        - activeTripCount
        - deletionRequestCount
        - nextDeletionDueAt
      properties:
        todayTripCount: { type: integer, description: Trips completed today }
        todayUnacceptedCount: { type: integer, description: Orders that expired today }
        availableDriverCount:
          type: integer
          description: Available and seen within two minutes
        pendingDriverCount: { type: integer }
        activeTripCount: { type: integer }
        deletionRequestCount: { type: integer }
        nextDeletionDueAt: { type: string, format: date-time, nullable: true }

    AdminAction:
      type: object
      additionalProperties: false
      required: [id, action, adminId, adminName, targetId, targetLabel, createdAt]
      properties:
        id: { type: string, format: uuid }
        action:
          type: string
          enum:
            - approve_driver
            - reject_driver
            - view_document
            - block_user
            - unblock_user
            - record_deletion_request
            - dismiss_deletion_request
            - delete_user
            - cancel_trip
            - update_settings
            - create_promotion
            - update_promotion
            - delete_promotion
        adminId: { type: string, format: uuid }
        adminName: { type: string, nullable: true }
        targetId:
          type: string
          format: uuid
          nullable: true
          description: The user, trip or promotion
        targetLabel:
          type: string
          nullable: true
          description: The target's current name, reference number or title
        createdAt: { type: string, format: date-time }

    PlaceList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Place' }
        nextCursor: { type: string, nullable: true }

    TripStopList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/TripStop' }
        nextCursor: { type: string, nullable: true }

    TripList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Trip' }
        nextCursor: { type: string, nullable: true }

    TripOfferList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/TripOffer' }
        nextCursor: { type: string, nullable: true }

    PromotionList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Promotion' }
        nextCursor: { type: string, nullable: true }

    UserList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/User' }
        nextCursor: { type: string, nullable: true }

    AdminActionList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AdminAction' }
        nextCursor: { type: string, nullable: true }

    CoordinatePair:
      type: string
      description: '`lat,lng`'
      pattern: ^-?[0-9]{1,2}(\.[0-9]{1,20})?,-?[0-9]{1,3}(\.[0-9]{1,20})?$
      example: 31.2156,29.9553

    SearchQuery: { type: string, maxLength: 100, pattern: "^[^\\x00]*$" }

    Id:
      type: string
      pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
