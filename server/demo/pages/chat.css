body {
  max-width: 640px;
}
#messages {
  display: flex;
  flex-direction: column-reverse;
  gap: 8px;
  height: 320px;
  padding: 12px;
  overflow-y: auto;
  border-radius: 10px;
  background: #f4f7f8;
}
#messages article {
  max-width: 80%;
  align-self: flex-start;
  padding: 8px 12px;
  border: 1px solid #e8ecee;
  border-radius: 16px;
  background: #fff;
}
#messages .patient {
  align-self: flex-end;
  color: #fff;
  background: #27798d;
}
#messages p {
  margin: 0;
  white-space: pre-wrap;
}
textarea,
input {
  display: block;
  width: 100%;
  min-height: 44px;
  margin-bottom: 12px;
  font: inherit;
}
textarea {
  padding: 8px 14px;
  border: 1px solid #87969d;
  border-radius: 10px;
  resize: vertical;
}
