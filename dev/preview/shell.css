body {
  margin: 0;
  background: #e9e7df;
  color: #1a1a2e;
  font:
    14px/1.4 Metropolis-Medium,
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  padding: 24px;
}
iframe {
  height: min(844px, 100dvh - 48px);
  border: 0;
  border-radius: 44px;
  background: #fbfaf5;
  box-shadow: 0 12px 40px #1a1a2e30;
}
aside {
  width: 320px;
}
h1,
h2,
strong {
  font-family: Metropolis-Bold, sans-serif;
  font-weight: normal;
}
h1 {
  margin: 8px 0 0;
  font-size: 24px;
}
h2 {
  margin: 20px 0 8px;
  font-size: 15px;
}
.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
button {
  padding: 9px 14px;
  border: 0;
  border-radius: 12px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button[aria-pressed='true'] {
  background: #1a1a2e;
  color: #fff;
}
.messages {
  max-height: 320px;
  overflow-y: auto;
}
article {
  margin-bottom: 6px;
  padding: 12px;
  border-radius: 12px;
  background: #fff;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
small {
  display: block;
  color: #55565f;
}
