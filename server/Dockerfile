# Build from the repository root, because the server bundles shared/:
#   docker build -f server/Dockerfile -t warmside-server .
FROM node:22-slim AS build
WORKDIR /build/server
COPY server/package.json server/package-lock.json server/.npmrc ./
RUN npm ci
COPY shared ../shared
COPY server/src ./src
RUN npm run build && npm prune --omit=dev

FROM node:22-slim
ENV NODE_ENV=production
WORKDIR /app
COPY --from=build /build/server/package.json ./
COPY --from=build /build/server/node_modules ./node_modules
COPY --from=build /build/server/dist ./dist
COPY server/migrations ./migrations
USER node
EXPOSE 3000
CMD ["node", "dist/main.js"]
