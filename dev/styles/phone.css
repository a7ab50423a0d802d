:root {
  --inset-top: 47px;
  --inset-bottom: 24px;
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}

/* A phone with a home button. */
@media (max-height: 667px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

* {
  scrollbar-width: none;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Phones draw no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so override the padding that uses it. */
[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 30px 0 34px;
  color: light-dark(#14212b, #f1f5f8);
  pointer-events: none;
}

/* Generated content, so that a test's text query cannot match the time. */
.status-bar::before {
  content: attr(data-time);
  font: 15px Inter-SemiBold;
}

/* Signal, Wi-Fi and battery; offline, airplane and battery. */
.status-bar::after {
  content: '\F08BE\F05A9\F0079';
  font: 17px MaterialDesignIcons;
  letter-spacing: 4px;
}

.status-bar[data-online='false']::after {
  content: '\F001D\F0079';
}
