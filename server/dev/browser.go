package main

import (
	"net/http"
	"net/netip"
	"net/url"

	"github.com/gorilla/websocket"
	"github.com/rs/cors"
)

// allowLocalOrigins lets the browser preview call the API from this machine or its network.
func allowLocalOrigins(next http.Handler) http.Handler {
	return cors.New(cors.Options{
		AllowOriginFunc: isLocalOrigin,
		AllowedMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowedHeaders:  []string{"*"},
		ExposedHeaders:  []string{"X-Server-Time", "Retry-After", "Content-Disposition"},
		MaxAge:          600,
	}).Handler(next)
}

func isLocalOrigin(origin string) bool {
	originURL, err := url.Parse(origin)
	if err != nil {
		return false
	}
	address, err := netip.ParseAddr(originURL.Hostname())
	if err != nil {
		return originURL.Hostname() == "localhost"
	}
	return address.IsLoopback() || address.IsPrivate()
}

// acceptSubprotocolToken reads the subprotocols ["bearer", token] as an Authorization header,
// which a browser cannot set on a WebSocket.
func acceptSubprotocolToken(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if protocols := websocket.Subprotocols(request); len(protocols) == 2 && protocols[0] == "bearer" {
			request = request.Clone(request.Context())
			request.Header.Set("Authorization", "Bearer "+protocols[1])
			writer.Header().Set("Sec-WebSocket-Protocol", "bearer")
		}
		next.ServeHTTP(writer, request)
	})
}
